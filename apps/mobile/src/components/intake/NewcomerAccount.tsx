import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { AccountCard } from '@/components/account/AccountCard';
import { AppText, IconButton, Screen } from '@/components/ui';
import { useHardwareBack } from '@/lib/hooks/useHardwareBack';

/** Before the first intake there is no Profile, and a physiotherapist has no pain to answer for. */
export function NewcomerAccount({ onBack }: { onBack: () => void }): ReactElement {
  useHardwareBack(() => (onBack(), true));
  return (
    <Screen title="Account" leading={<IconButton label="Back" icon={ChevronLeft} onPress={onBack} />}>
      <AccountCard />
      <AppText variant="small" color="muted">
        Joining as a physiotherapist? Skip the questions, and give your account id to whoever runs the
        service.
      </AppText>
    </Screen>
  );
}
