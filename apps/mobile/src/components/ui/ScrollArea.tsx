import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

interface ScrollAreaProps {
  page?: string;
  onScrolled?: (isAwayFromTop: boolean) => void;
  children: ReactNode;
}

/** Focusable, so that a keyboard can scroll it even when it holds only words. */
export function ScrollArea({ page, onScrolled, children }: ScrollAreaProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (page) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [page]);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      onScroll={onScrolled && (({ nativeEvent }) => onScrolled(nativeEvent.contentOffset.y > 0))}
      scrollEventThrottle={50}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      {children}
    </ScrollView>
  );
}
