import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PaywallScreen } from '@/components/pro/paywall-screen';

export default function PaywallRoute(): ReactNode {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return <PaywallScreen reason={reason} />;
}
