import { type ContentReview } from '@back-and-neck/domain';
import type { ReactElement } from 'react';
import { writtenDate } from '@/components/shared/dateWords';
import { AppText } from '@/components/ui';

export function ReviewLine({ review }: { review: ContentReview | null }): ReactElement {
  return (
    <AppText variant="caption" color="muted" className="px-2 text-center">
      {review
        ? `Reviewed by ${review.reviewer} on ${writtenDate(review.reviewedOn, 'year')}.`
        : 'No physiotherapist has reviewed these exercises yet.'}
    </AppText>
  );
}
