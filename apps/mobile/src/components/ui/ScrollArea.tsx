import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Focusable, so that a keyboard can scroll it even when it holds only words. */
export function ScrollArea({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      {children}
    </ScrollView>
  );
}
