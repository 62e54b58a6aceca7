import type { Program } from '@back-and-neck/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { fakeNotificationCentre } from '@test/notifications';
import { answerCalls, MEMBER, planContentFor, programWith } from '@test/server';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { acceptDisclaimer, completeSignIn, endSignIn, useAccountStore } from '@/lib/auth/account';
import { signIn } from '@/lib/auth/signIn';
import '@/lib/network/connection';
import { PLAN_ID, someAnswers, someLog } from '../../../../../packages/domain/test/builders';

jest.mock('expo-video', () => jest.requireActual('@test/video'));
jest.mock('@bugsnag/expo', () => ({}));
jest.mock('@/lib/auth/signIn');
// The router's test helper swaps in Reanimated's own mock, which lacks this hook.
jest.mock('@/components/ui/reducedMotion', () => ({ useReducedMotion: () => false }));

const NEWCOMER = programWith({ latestIntake: null, plans: [] });
const reportConnection = jest.mocked(NetInfo.addEventListener).mock.calls[0]![0] as (state: object) => void;
const tap = async (role: string, name: string | RegExp) =>
  fireEvent.press(await screen.findByRole(role, { name }));

/** Starts the whole app as a phone does, with its real routes, stores and storage. */
async function launch(program: Program | null, routes: Parameters<typeof answerCalls>[0] = {}) {
  jest.useFakeTimers({ now: new Date('2027-03-04T09:00:00') });
  const calls = answerCalls({
    'GET /auth/providers': () => ({ data: { providers: ['apple'] } }),
    'GET /program': () => ({ data: program ?? NEWCOMER }),
    [`GET /plans/${PLAN_ID}`]: () => ({ data: planContentFor() }),
    ...routes,
  });
  if (program) {
    acceptDisclaimer();
    await completeSignIn(MEMBER);
  }
  useAccountStore.setState(useAccountStore.getInitialState());
  renderRouter('src/app');
  jest.setSystemTime(new Date('2027-03-04T09:00:00'));
  return calls;
}

async function answerUpToRedFlags(yesTo?: number) {
  await tap('radio', 'Neck');
  fireEvent(screen.getByLabelText('Pain level'), 'valueChange', 5);
  await tap('button', 'Next');
  await tap('radio', '6–12 weeks');
  await tap('button', 'Next');
  for (const flag of [0, 1, 2, 3])
    fireEvent.press(screen.getAllByRole('radio', { name: flag === yesTo ? 'Yes' : 'No' })[flag]!);
  await tap('button', 'Next');
}

beforeEach(async () => {
  fakeNotificationCentre();
  await endSignIn('welcome');
  await AsyncStorage.clear();
});
afterEach(() => act(() => endSignIn('welcome')));

// The first test also compiles the whole app, so it gets longer.
it('leads a newcomer past the disclaimer and a cancelled sign-in to the first question', async () => {
  jest
    .mocked(signIn)
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce({ ...MEMBER, isNew: true });
  await launch(null);
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  await tap('checkbox', 'I understand');
  await tap('button', 'Continue');
  await tap('button', 'Sign in with Apple');
  expect(await screen.findByRole('alert')).toHaveTextContent('Sign-in was cancelled.');
  await tap('button', 'Try again');
  expect(await screen.findByText('Where does it hurt?')).toBeOnTheScreen();
}, 600_000);

it('turns six answers into Day 1, sending them again until the server hears', async () => {
  const intake = jest.fn().mockReturnValueOnce('no reply');
  intake.mockReturnValue({ data: { program: programWith(), planContent: planContentFor() } });
  await launch(NEWCOMER, { 'POST /intakes': intake });
  await answerUpToRedFlags();
  await tap('radio', '10 minutes');
  await tap('button', 'Create my plan');
  await screen.findByText('Your answers are saved');
  expect(await screen.findByRole('button', { name: 'Start' }, { timeout: 5000 })).toBeEnabled();
  const sent = { id: intake.mock.calls[0][0].id, answers: someAnswers() };
  expect(intake.mock.calls).toEqual([[sent], [sent]]);
});

it.each([
  [0, 'See a doctor today'],
  [1, 'See a doctor promptly'],
  [2, 'Get emergency care now'],
  [3, 'See a doctor today'],
])('stops offline for red flag %i with "%s"', async (flag, urgency) => {
  await launch(NEWCOMER);
  await answerUpToRedFlags(flag);
  expect(await screen.findByText(urgency)).toBeOnTheScreen();
  expect(screen.getByText('Numbness around the genitals or buttocks')).toBeOnTheScreen();
});

it('takes Android’s back button to the question before', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await launch(NEWCOMER);
  await tap('radio', 'Neck');
  act(() => void [...listen.mock.calls].reverse().some(([, handle]) => (handle as () => boolean)()));
  expect(screen.getByRole('radio', { name: 'Neck' })).toBeChecked();
});

it('shows the day, what to go gently with, its mistake, and the plan', async () => {
  await launch(programWith({ logs: [someLog()] }, someAnswers({ triggers: ['sitting'] })));
  expect(await screen.findByText('Day 4 of 28')).toBeOnTheScreen();
  expect(screen.getByText('Day 2 is still open')).toBeOnTheScreen();
  expect(screen.getByText('No physiotherapist has reviewed these exercises yet.')).toBeOnTheScreen();
  await tap('button', /Go gently/);
  await tap('radio', 'Common mistake');
  expect(screen.getByText('Rushing.')).toBeOnTheScreen();
  await tap('button', 'Close');

  await tap('tab', 'Plan');
  await tap('button', 'Day 3, missed');
  expect(screen.getByText(/opens after Day 2/)).toBeOnTheScreen();
});

it('offers a retry when nothing is cached and the server fails', async () => {
  const program = jest.fn().mockReturnValue({ status: 400, data: { code: 'odd', message: 'Not just now.' } });
  await launch(programWith(), { 'GET /program': program });
  await screen.findByText('Not just now.');
  program.mockReturnValue({ data: programWith() });
  await tap('button', 'Try again');
  expect(await screen.findByText('Day 4 of 28')).toBeOnTheScreen();
});

it('asks only our server whether it is online, and shows one banner while it is not', async () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(expect.objectContaining({ reachabilityUrl: '/health' }));
  await launch(programWith());
  await screen.findByText('Day 4 of 28');
  act(() => reportConnection({ isConnected: true, isInternetReachable: false }));
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  act(() => reportConnection({ isConnected: true, isInternetReachable: true }));
  await waitFor(() => expect(screen.queryByText('You’re offline')).toBeNull());
});
