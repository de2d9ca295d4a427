import type { ReactNode } from 'react';

export function CanvasClubMap(): ReactNode {
  return null;
}
