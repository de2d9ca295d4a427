import { difference } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { BadgeCode } from '../domain/progress/types';
import { markBadgesAnnounced } from '../stores/badges';
import { useRecords, useStores } from '../stores/StoresContext';

/**
 * Returns the badges that the calling component must announce. They are stored as announced at
 * once, and stay in the result until the component unmounts.
 */
export function useBadgeAnnouncement(): BadgeCode[] {
  const stores = useStores();
  const badges = useRecords('badge');
  const [previouslyAnnouncedCodes] = useState(() =>
    badges.filter((badge) => badge.isAnnounced).map((badge) => badge.id),
  );

  useEffect(() => markBadgesAnnounced(stores), [stores, badges]);

  const earnedCodes = badges.map((badge) => badge.id);
  return difference(earnedCodes, previouslyAnnouncedCodes);
}
