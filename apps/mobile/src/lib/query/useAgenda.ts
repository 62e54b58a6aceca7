import {
  agendaSchema,
  memberSummarySchema,
  type Instant,
  type MemberSummary,
  type PhysioAgenda,
} from '@back-and-neck/domain';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/lib/api/client';
import { queryClient } from './client';
import { BOOKINGS_KEY, KEPT_FRESH } from './useConsultations';

const AGENDA_KEY = [...BOOKINGS_KEY, 'physio'];

export function useAgenda(inView: boolean): UseQueryResult<PhysioAgenda> {
  return useQuery({
    ...KEPT_FRESH,
    subscribed: inView,
    queryKey: AGENDA_KEY,
    queryFn: ({ signal }) => callApi('GET', '/agenda', { reply: agendaSchema, signal }),
  });
}

/** Held in memory only, and only while it is on screen. */
export function useMemberSummary(bookingId: string): UseQueryResult<MemberSummary> {
  return useQuery({
    gcTime: 0,
    queryKey: ['member-summary', bookingId],
    queryFn: ({ signal }) =>
      callApi('GET', `/bookings/${bookingId}/summary`, { reply: memberSummarySchema, signal }),
  });
}

/** Removes the slot `slotId`, or adds one at `startsAt` when there is none. Pending until the list shows it. */
export function useToggleSlot(
  startsAt: Instant,
  slotId: string | undefined,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () =>
      slotId
        ? callApi('DELETE', `/availability/${slotId}`)
        : callApi('POST', '/availability', { body: { startsAt } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: AGENDA_KEY }),
  });
}
