import { useEffect, useRef, type ComponentProps, type ReactElement, type RefObject } from 'react';
import type { Text } from 'react-native';
import { AppText } from './AppText';
import { moveFocusTo } from './moveFocus';

/** A ref for a text that takes the focus when it appears, and again when `subject` changes. */
export function useFocusOnArrival(subject?: string): RefObject<Text | null> {
  const text = useRef<Text>(null);
  useEffect(() => {
    if (text.current) moveFocusTo(text.current);
  }, [subject]);
  return text;
}

/** A screen's heading, which takes the focus when it appears and when its words change. */
export function FocusedHeading(props: ComponentProps<typeof AppText> & { children: string }): ReactElement {
  const heading = useFocusOnArrival(props.children);
  return <AppText ref={heading} heading={1} {...props} />;
}
