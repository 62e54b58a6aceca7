import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { renderOnPhone } from '@test/render';
import { Notice } from './Notice';

it('announces an alert once: by its live region, or on iOS, which has none, by asking', () => {
  renderOnPhone(
    <>
      <Notice text="A tip." />
      <Notice title="Not saved" text="Try again." alert />
    </>,
  );
  expect(screen.getByRole('alert')).toHaveProp('aria-live', 'assertive');
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(
    Platform.OS === 'ios' ? [['Not saved. Try again.']] : [],
  );
});
