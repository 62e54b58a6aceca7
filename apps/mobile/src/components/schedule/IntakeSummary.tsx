import {
  DURATION_LABELS,
  LOCATION_LABELS,
  stopAdviceFor,
  TRIGGER_LABELS,
  type IntakeRecord,
  type StopReason,
} from '@back-and-neck/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { dateOfMoment } from '@/components/shared/dateWords';
import { Notice } from '@/components/ui';
import { SummaryLine, SummaryPart } from './SummaryPart';

const FINDINGS: Record<StopReason, string> = {
  bladder_bowel: 'Bladder or bowel changes.',
  fever: 'Fever.',
  injury: 'Sudden onset after an injury.',
  numbness: 'Numbness or weakness in a limb.',
  intensity: 'Pain of 9 or more.',
};

export function IntakeSummary({ intake: { answers, createdAt } }: { intake: IntakeRecord }): ReactElement {
  const { location, intensity, duration, triggers, minutesPref } = answers;
  const stop = stopAdviceFor(answers);
  return (
    <SummaryPart title={`Intake · ${dateOfMoment(createdAt, 'year')}`}>
      {stop && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title="Told to see a doctor"
          text={stop.reasons.map((reason) => FINDINGS[reason]).join(' ')}
        />
      )}
      <SummaryLine label="Pain" value={`${LOCATION_LABELS[location]}, ${intensity} out of 10`} />
      <SummaryLine label="Duration" value={DURATION_LABELS[duration]} />
      <SummaryLine
        label="Triggers"
        value={triggers.map((trigger) => TRIGGER_LABELS[trigger]).join(', ') || 'None'}
      />
      {!answers.redFlags.includes(true) && <SummaryLine label="Red flags" value="None" />}
      {minutesPref && <SummaryLine label="Sessions" value={`${minutesPref} minutes a day`} />}
    </SummaryPart>
  );
}
