import type { ReactNode } from 'react';

export function UpNextCard(): ReactNode {
  return null;
}
