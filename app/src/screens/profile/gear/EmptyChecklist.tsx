import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';

export function EmptyChecklist(): ReactNode {
  return (
    <EmptyState
      icon="checkbox-outline"
      title="Your Checklist Is Empty"
      message="Add the things you take to every match."
    />
  );
}
