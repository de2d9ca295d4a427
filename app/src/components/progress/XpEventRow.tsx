import type { ReactNode } from 'react';

import type { CompletedMatch } from '../../domain/matches/types';
import type { XpEvent } from '../../domain/progress/xp';
import { formatRelativeDay } from '../../format/dates';
import { formatMatchActivity, formatXpGain, XP_SOURCE_LABELS } from '../../format/progressLabels';
import { useToday } from '../../hooks/useClock';
import { useTeamNames } from '../../hooks/useTeamNames';
import { ListRow, type ListRowProps } from '../ListRow';
import { XP_SOURCE_ICONS } from './xpSourceIcons';

type XpEventRowProps = Pick<ListRowProps, 'trailing' | 'onPress'> & {
  event: XpEvent;
  isDateVisible?: boolean;
};

export function XpEventRow({
  event,
  isDateVisible = true,
  ...actionProps
}: XpEventRowProps): ReactNode {
  const today = useToday();
  const gain = formatXpGain(event.points);
  const rowProps = {
    ...actionProps,
    icon: XP_SOURCE_ICONS[event.source],
    subtitle: isDateVisible ? formatRelativeDay(event.date, today) : gain,
    value: isDateVisible ? gain : undefined,
  };

  if (event.source === 'match') return <MatchRow match={event.match} {...rowProps} />;
  return <ListRow title={XP_SOURCE_LABELS[event.source]} {...rowProps} />;
}

type MatchRowProps = Omit<ListRowProps, 'title'> & { match: CompletedMatch };

function MatchRow({ match, ...rowProps }: MatchRowProps): ReactNode {
  const names = useTeamNames(match);
  return <ListRow title={formatMatchActivity(match.result, names.them)} {...rowProps} />;
}
