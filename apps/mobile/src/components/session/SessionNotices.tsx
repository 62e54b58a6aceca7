import { doctorAdviceReason } from '@back-and-neck/domain';
import type { ReactElement } from 'react';
import { useCurrentPlan } from '@/lib/query/useCurrentPlan';
import { DoctorAdvice } from './DoctorAdvice';
import { QueueNotices } from './QueueNotices';
import { ResumeCard } from './ResumeCard';
import { useResumablePlace } from './useResumablePlace';

/** For the top of Today. A single severe rating gets its advice at the rating, and no banner. */
export function SessionNotices(): ReactElement | null {
  const view = useCurrentPlan().data;
  const place = useResumablePlace(view);
  if (!view) return null;
  return (
    <>
      {doctorAdviceReason(view.program.logs) === 'high_twice' && <DoctorAdvice reason="high_twice" />}
      {place && <ResumeCard place={place} content={view.content} />}
      <QueueNotices />
    </>
  );
}
