import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import type { Text } from 'react-native';
import { AppText } from '@/components/ui';
import { moveFocusTo } from '@/lib/a11y/moveFocus';

/** A screen's heading, which takes the focus when it appears and when its words change. */
export function FocusedHeading(props: ComponentProps<typeof AppText> & { children: string }): ReactElement {
  const heading = useRef<Text>(null);
  useEffect(() => {
    if (heading.current) moveFocusTo(heading.current);
  }, [props.children]);
  return <AppText ref={heading} heading={1} {...props} />;
}
