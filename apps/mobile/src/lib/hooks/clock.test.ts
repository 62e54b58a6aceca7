import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useClock, useClockTurning } from './clock';

const MINUTE = 60_000;

function clockAt(localTime: string, expiresAt: string | null = null) {
  jest.useFakeTimers({ now: new Date(localTime) });
  return renderHook(() => {
    useClockTurning(expiresAt);
    return useClock();
  }).result;
}

afterEach(() => jest.useRealTimers());

it('stays still until midnight, and turns then', () => {
  const clock = clockAt('2027-03-01T23:50:00');
  const before = clock.current;
  act(() => jest.advanceTimersByTime(10 * MINUTE - 1));
  expect(clock.current).toBe(before);
  act(() => jest.advanceTimersByTime(1));
  expect(clock.current.today).toBe('2027-03-02');
});

it('turns at the moment when access expires', () => {
  const expiry = new Date('2027-03-08T09:00:00');
  const clock = clockAt('2027-03-08T08:54:30', expiry.toISOString());
  act(() => jest.advanceTimersByTime(5.5 * MINUTE));
  expect(clock.current.now).toEqual(expiry);
});

it('turns on return from the background', () => {
  const clock = clockAt('2027-03-01T23:50:00');
  jest.setSystemTime(new Date('2027-03-02T07:00:00'));
  act(() => jest.mocked(AppState.addEventListener).mock.lastCall![1]('active'));
  expect(clock.current.today).toBe('2027-03-02');
});

it('follows a change of the phone’s clock within a minute', () => {
  const clock = clockAt('2027-04-05T09:00:00');
  jest.setSystemTime(new Date('2027-03-05T09:00:00'));
  act(() => jest.advanceTimersByTime(MINUTE));
  expect(clock.current.today).toBe('2027-03-05');
});
