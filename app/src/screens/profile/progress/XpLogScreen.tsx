import { sumBy } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { EmptyState } from '../../../components/EmptyState';
import { Column, Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { XpEventRow } from '../../../components/progress/XpEventRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { VirtualList } from '../../../components/ScrollArea';
import { SectionHeading } from '../../../components/SectionHeading';
import { listXpMonths, sumXp, XP_POINTS, type XpMonth } from '../../../domain/progress/xp';
import { formatMonth } from '../../../format/dates';
import { formatXp } from '../../../format/progressLabels';
import { useProgressRecords } from '../../../hooks/useProgressRecords';
import type { TabScreenProps } from '../../../navigation/types';
import { GUTTER } from '../../../theme/tokens';

export function XpLogScreen({ navigation }: TabScreenProps<'XpLog'>): ReactNode {
  const records = useProgressRecords();
  const months = useMemo(() => listXpMonths(records), [records]);

  return (
    <Screen isScrollable={false} header={<ScreenHeader title="XP Log" />}>
      <VirtualList
        data={months}
        keyExtractor={({ monthStart }) => monthStart}
        renderItem={({ item: month }) => <MonthSection {...month} />}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        ListHeaderComponent={<TotalCard totalXp={sumBy(months, ({ events }) => sumXp(events))} />}
        ListEmptyComponent={
          <EmptyState
            icon="sparkles-outline"
            title="No XP Yet"
            message="Matches, sessions and journal entries appear here with what they earned."
            action={{ label: 'Log Session', onPress: () => navigation.navigate('LogSession') }}
          />
        }
      />
    </Screen>
  );
}

function TotalCard({ totalXp }: { totalXp: number }): ReactNode {
  return (
    <Card>
      <CardHeader title="Total" />
      <AppText variant="largeTitle">{formatXp(totalXp)}</AppText>
      <Row wrap>
        <Pill label={`Match +${XP_POINTS.match}`} />
        <Pill label={`Win +${XP_POINTS.win}`} />
        <Pill label={`Training +${XP_POINTS.training}`} />
        <Pill label={`Recovery +${XP_POINTS.recovery}`} />
        <Pill label={`Journal +${XP_POINTS.journal} a day`} />
      </Row>
    </Card>
  );
}

function MonthSection({ monthStart, events }: XpMonth): ReactNode {
  return (
    <Column gap={GUTTER}>
      <SectionHeading title={`${formatMonth(monthStart)} · ${formatXp(sumXp(events))}`} />
      <RowGroup>
        {events.map((event) => (
          <XpEventRow key={event.id} event={event} />
        ))}
      </RowGroup>
    </Column>
  );
}
