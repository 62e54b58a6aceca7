import {
  currentBeat,
  describeBeat,
  describeDose,
  exerciseAt,
  POSITION_PROMPTS,
  type Beat,
  type Exercise,
} from '@back-and-neck/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText, GradientPanel } from '@/components/ui';
import { TimerRing } from './TimerRing';
import { useSession } from './useSession';

const NARROW_WIDTH = 360;
const WORDS_WIDTH = 140;

function guidance({ kind }: Beat, exercise: Exercise): string {
  if (kind === 'ready') return `${POSITION_PROMPTS[exercise.position]} ${describeDose(exercise)}.`;
  if (kind === 'switch') return 'Now the right side.';
  return kind === 'rest' ? 'Breathe easily.' : exercise.cue;
}

export function TimerPanel(): ReactElement {
  const { exercise, beat, paused } = useSession((session, library) => ({
    exercise: exerciseAt(session, library),
    beat: currentBeat(session),
    paused: session.paused,
  }));
  const { width, fontScale } = useWindowDimensions();

  return (
    <GradientPanel className="flex-row flex-wrap items-center justify-center gap-gutter rounded-xl p-gutter shadow-raised">
      <TimerRing size={width < NARROW_WIDTH ? 108 : 136} />
      <View style={{ flexBasis: WORDS_WIDTH * fontScale }} className="shrink grow">
        <View aria-live="polite" className="min-w-[8.75rem] gap-0.5">
          <AppText variant="title" color="white" heading={1}>
            {exercise.title}
          </AppText>
          <AppText variant="title" color="sky">
            {paused ? 'Paused' : describeBeat(beat, exercise)}
          </AppText>
        </View>
        <AppText color="white" className="min-h-[2.75rem] pt-1">
          {paused ? 'Tap the timer to carry on.' : guidance(beat, exercise)}
        </AppText>
      </View>
    </GradientPanel>
  );
}
