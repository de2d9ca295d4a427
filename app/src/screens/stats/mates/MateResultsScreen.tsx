import { useMemo, type ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { VirtualList } from '../../../components/ScrollArea';
import { computeMateStats } from '../../../domain/statistics/mateStats';
import type { TabScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme/tokens';
import { FilterSummary } from '../filter/FilterSummary';
import { useStatsScope } from '../useStatsScope';
import { MATE_GROUP_LABELS } from './mateGroups';
import { MateResultRow } from './MateResultRow';

/** Every partner or every opponent, of which the Mates tab shows the most frequent. */
export function MateResultsScreen({ route }: TabScreenProps<'MateResults'>): ReactNode {
  const { group, filter } = route.params;
  const scope = useStatsScope(filter);
  const stats = useMemo(() => computeMateStats(scope), [scope]);

  return (
    <Screen header={<ScreenHeader title={MATE_GROUP_LABELS[group]} />} isScrollable={false}>
      <VirtualList
        data={stats[group]}
        keyExtractor={({ mate }) => mate.id}
        ListHeaderComponent={<FilterSummary filter={filter} />}
        renderItem={({ item }) => (
          <Card style={{ paddingVertical: spacing.xs }}>
            <MateResultRow row={item} filter={filter} />
          </Card>
        )}
      />
    </Screen>
  );
}
