import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

interface CheckableProps {
  role: 'radio' | 'checkbox' | 'switch';
  label: string;
  hint?: string;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
  className: string;
  children: ReactNode;
}

/** The behaviour that radios, checkboxes and switches share. */
export function Checkable({
  label,
  hint,
  checked,
  onPress,
  className,
  ...rest
}: CheckableProps): ReactElement {
  // In a browser, only buttons answer the space bar by themselves.
  const keyboard = {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ' || event.repeat) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={hint}
      onPress={() => onPress()}
      className={`active:opacity-75 ${className}`}
      {...(keyboard as object)}
      {...rest}
    />
  );
}
