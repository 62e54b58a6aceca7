import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Focusable, so that a keyboard can scroll it even when it holds only words. */
export function ScrollArea({ page, children }: { page?: string; children: ReactNode }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (page) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [page]);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      {children}
    </ScrollView>
  );
}
