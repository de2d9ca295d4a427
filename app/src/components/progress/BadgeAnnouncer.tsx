import type { ReactNode } from 'react';

export function BadgeAnnouncer(): ReactNode {
  return null;
}
