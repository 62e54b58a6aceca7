import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { billingService } from '@/lib/services/billing/billingService';

export function NoPaymentNote(): ReactElement | null {
  if (billingService.takesPayment) return null;
  return <Notice icon={Info} text="This version is not connected to a store, so it takes no payment." />;
}
