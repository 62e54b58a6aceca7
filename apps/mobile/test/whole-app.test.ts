import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { refreshProgram } from '@/lib/query/programCache';
import { pushService } from '@/lib/services/push/pushService';
import { usePlayer } from '@/lib/stores/player';
import { FIRST_LAUNCH_MS, launch } from './launch';
import { fakeNotificationCentre } from './notifications';
import { press } from './press';
import { programWith } from './server';

let centre: ReturnType<typeof fakeNotificationCentre>;
beforeEach(() => void (centre = fakeNotificationCentre()));

it(
  'takes a member who is made a physiotherapist to Schedule, and ends their reminders',
  async () => {
    centre.permission = 'granted';
    const program = programWith();
    program.account.reminderEnabled = true;
    await launch(program, { 'GET /agenda': () => ({ data: { bookings: [], slots: [] } }) });
    await screen.findByText('Day 4 of 28');
    await waitFor(() => expect(centre.scheduled()).not.toEqual([]));

    program.account.role = 'physio';
    await act(refreshProgram);
    await screen.findByText('No upcoming bookings');
    await waitFor(() => expect(centre.scheduled()).toEqual([]));
  },
  FIRST_LAUNCH_MS,
);

it('opens Today from a tapped reminder, with no player left running behind it', async () => {
  const onTap = jest.spyOn(pushService, 'onTap');
  const tapReminder = () => act(() => onTap.mock.lastCall![0]());
  await launch(programWith());
  await press('Start');
  await screen.findByRole('button', { name: 'It hurts' });
  tapReminder();
  await screen.findByText('Day 4 is paused');
  expect(usePlayer.getState().session).toBeNull();

  await press('Progress', 'tab');
  tapReminder();
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('asks for the rating of a session that began hours after the app was opened', async () => {
  await launch(programWith());
  await screen.findByText('Day 4 of 28');
  jest.setSystemTime(new Date('2027-03-04T14:00:00'));
  await press('Start');
  await press('Leave session');
  await press('End session');
  await screen.findByText(/ended early/);
  act(() => router.back());
  await screen.findByText('Day 4 has no rating yet.');
});
