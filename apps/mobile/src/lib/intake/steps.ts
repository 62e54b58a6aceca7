import { INTAKE_STEPS, moveAfter, stepThatStopped } from '@back-and-neck/domain';
import { deliverIntakes, useIntakeDelivery } from './delivery';
import { changeDraft, useIntakeDraft } from './draft';
import { queueStop } from './stops';

export function stepForward(): void {
  const { id, answers, step } = useIntakeDraft.getState();
  const move = moveAfter(answers, step);
  if (move.to === 'step') return changeDraft({ step: move.step });

  if (move.to === 'stop') queueStop(id, move.answers);
  changeDraft({ stage: move.to === 'stop' ? 'stopped' : 'submitted' });
  useIntakeDelivery.setState({ error: null });
  void deliverIntakes();
}

/** False on the first question, where there is nowhere to go. */
export function stepBack(): boolean {
  const { stage, step, answers } = useIntakeDraft.getState();
  const earlier =
    stage === 'stopped' ? stepThatStopped(answers) : INTAKE_STEPS[INTAKE_STEPS.indexOf(step) - 1];
  if (earlier) changeDraft({ stage: 'asking', step: earlier });
  return earlier !== undefined;
}
