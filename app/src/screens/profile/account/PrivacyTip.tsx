import type { ReactNode } from 'react';

import { TipCard } from '../../../components/TipCard';

export function PrivacyTip(): ReactNode {
  return (
    <TipCard
      icon="lock-closed-outline"
      title="Your matches stay on this phone"
      message="An account holds only your email and your bookings."
    />
  );
}
