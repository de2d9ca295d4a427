import { BOOKING_WINDOW_DAYS } from '@tanteo/contract';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { PrivacyTip } from './PrivacyTip';

export function AccountBenefits(): ReactNode {
  return (
    <>
      <EmptyState
        icon="person-outline"
        title="You Are Signed Out"
        message="Scoring and statistics work without an account. Sign in when you need a court."
      />
      <RowGroup>
        <ListRow
          icon="calendar"
          title="Book courts"
          subtitle={`Reserve up to ${BOOKING_WINDOW_DAYS} days ahead and pay at the club.`}
        />
        <ListRow
          icon="business"
          title="Manage a club"
          subtitle="Keep its courts, hours and bookings up to date."
        />
      </RowGroup>
      <PrivacyTip />
    </>
  );
}
