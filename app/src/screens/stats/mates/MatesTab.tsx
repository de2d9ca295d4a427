import { useMemo, useState, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { createOptions } from '../../../components/option';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StatCard, StatRows } from '../../../components/stats/StatCard';
import { computeMateStats, type MateRow } from '../../../domain/statistics/mateStats';
import { MIN_SAMPLE_SIZE } from '../../../domain/statistics/winCount';
import { formatCount } from '../../../format/numbers';
import { useTabNavigation } from '../../../navigation/types';
import type { ScopeProps } from '../useStatsScope';
import { MATE_GROUP_LABELS, MATE_GROUPS, type MateGroup } from './mateGroups';
import { MateResultRow } from './MateResultRow';
import { OpponentLevelCard } from './OpponentLevelCard';

const MAX_ROW_COUNT = 6;
const GROUP_OPTIONS = createOptions(MATE_GROUPS, MATE_GROUP_LABELS);

const GROUP_TEXTS = {
  partners: {
    title: 'Win Rate Together',
    explanation:
      'The matches you won and lost with each partner, and the games you won minus the games you lost.',
  },
  opponents: {
    title: 'Win Rate Against',
    explanation:
      'The matches you won and lost against each opponent, and the games you won minus the games you lost.',
  },
};

export function MatesTab({ scope }: ScopeProps): ReactNode {
  const [group, setGroup] = useState<MateGroup>('partners');
  const stats = useMemo(() => computeMateStats(scope), [scope]);

  return (
    <>
      <SegmentedControl label="Mates" options={GROUP_OPTIONS} value={group} onChange={setGroup} />
      <MateGroupCard scope={scope} group={group} rows={stats[group]} />
      <OpponentLevelCard rates={stats.byOpponentLevel} />
    </>
  );
}

type MateGroupCardProps = ScopeProps & { group: MateGroup; rows: MateRow[] };

function MateGroupCard({ scope: { filter }, group, rows }: MateGroupCardProps): ReactNode {
  const navigation = useTabNavigation();
  const visibleRows = rows.slice(0, MAX_ROW_COUNT);
  const hasMissingRate = visibleRows.some(({ winRate }) => winRate.ratio === null);

  return (
    <StatCard
      {...GROUP_TEXTS[group]}
      footnote={hasMissingRate ? `A win rate needs ${MIN_SAMPLE_SIZE} matches.` : undefined}
    >
      {rows.length === 0 ? (
        <AppText variant="caption" color="secondaryText">
          Add your {group} to your matches to compare them here.
        </AppText>
      ) : (
        <StatRows>
          {visibleRows.map((row) => (
            <MateResultRow key={row.mate.id} row={row} filter={filter} />
          ))}
        </StatRows>
      )}
      {rows.length > MAX_ROW_COUNT && (
        <Button
          variant="secondary"
          label={`Show All ${formatCount(rows.length)}`}
          onPress={() => navigation.navigate('MateResults', { group, filter })}
        />
      )}
    </StatCard>
  );
}
