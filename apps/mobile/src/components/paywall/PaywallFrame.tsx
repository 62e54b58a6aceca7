import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { PlanIntro } from '@/components/plan/PlanIntro';
import { IconButton, Screen } from '@/components/ui';
import { useCurrentPlan } from '@/lib/query/useCurrentPlan';

export function leaveForToday(): void {
  router.dismissTo('/');
}

/** The top of the Paywall: the member's plan, with no offer yet. */
export function PaywallFrame({
  footer,
  children,
}: {
  footer?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  const view = useCurrentPlan().data;
  return (
    <Screen
      title={view?.plan.startDate ? 'Keep moving' : 'Your plan is ready'}
      trailing={<IconButton label="Close" icon={X} color="muted" onPress={leaveForToday} />}
      footer={footer}
    >
      {view && <PlanIntro view={view} />}
      {children}
    </Screen>
  );
}
