import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { ResultBadge } from '../../../components/match/ResultBadge';
import { RowGroup } from '../../../components/RowGroup';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { CompletedMatch } from '../../../domain/matches/types';
import type { ShotTotals } from '../../../domain/statistics/shotTypeStats';
import { formatShortDate } from '../../../format/dates';
import { formatOutcomes } from '../../../format/statsLabels';
import { useTeamNames } from '../../../hooks/useTeamNames';
import { useTabNavigation } from '../../../navigation/types';

type ShotMatchCardProps = { match: CompletedMatch; totals: ShotTotals; today: LocalDate };

/** A match with the counts of one shot type in place of its score. */
export function ShotMatchCard({ match, totals, today }: ShotMatchCardProps): ReactNode {
  const navigation = useTabNavigation();
  const names = useTeamNames(match);

  return (
    <RowGroup>
      <ListRow
        leading={<ResultBadge result={match.result} />}
        title={formatOutcomes(totals)}
        subtitle={`${formatShortDate(match.playedDate, today)} · ${names.them}`}
        onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      />
    </RowGroup>
  );
}
