import { router } from 'expo-router';
import { useAccountStore } from '@/lib/auth/account';

/** Also works when the call was opened by its address, with nothing behind it. */
export function leaveCallScreen(): void {
  router.dismissTo(useAccountStore.getState().credentials?.role === 'physio' ? '/schedule' : '/consult');
}
