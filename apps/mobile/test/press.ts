import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control with this accessible name can be pressed, and presses it. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}
