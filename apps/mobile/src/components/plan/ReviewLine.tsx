import { noonOn, type ContentReview } from '@back-and-neck/domain';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui';
import { writtenDate } from './planWords';

export function ReviewLine({ review }: { review: ContentReview | null }): ReactElement {
  return (
    <AppText variant="caption" color="muted" className="px-2 text-center">
      {review
        ? `Reviewed by ${review.reviewer} on ${writtenDate(review.reviewedOn)} ${noonOn(review.reviewedOn).getFullYear()}.`
        : 'No physiotherapist has reviewed these exercises yet.'}
    </AppText>
  );
}
