import type { ReactNode } from 'react';

import type { Match } from '../../domain/matches/types';
import { IconCircle } from '../IconCircle';
import { ResultBadge } from './ResultBadge';

/** The result of a completed match, or an icon for any other status. */
export function MatchSymbol({ match, size }: { match: Match; size?: number }): ReactNode {
  switch (match.status) {
    case 'completed':
      return <ResultBadge result={match.result} size={size} />;
    case 'planned':
      return <IconCircle name="calendar-outline" size={size} />;
    case 'live':
      return <IconCircle name="tennisball" size={size} />;
    case 'abandoned':
      return <IconCircle name="close" color="danger" size={size} />;
  }
}
