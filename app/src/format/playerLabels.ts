import type { Hand } from '../domain/players/types';

const MAX_GREETING_NAME_LENGTH = 12;

export const HAND_LABELS: Record<Hand, string> = { right: 'Right-handed', left: 'Left-handed' };

/** `Hi, Juan Carlos`. A name that is too long for Home's header is cut to its first word. */
export function formatGreeting(displayName: string): string {
  const [firstWord] = displayName.split(' ');
  return `Hi, ${displayName.length > MAX_GREETING_NAME_LENGTH ? firstWord : displayName}`;
}
