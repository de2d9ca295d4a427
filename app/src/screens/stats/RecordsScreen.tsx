import { chunk } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Circle } from '../../components/Circle';
import { Icon } from '../../components/Icon';
import { InfoButton } from '../../components/InfoButton';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { RECORD_ICONS } from '../../components/stats/recordIcons';
import {
  computeRecords,
  RECORD_KINDS,
  type PersonalRecord,
  type RecordKind,
} from '../../domain/statistics/records';
import { DEFAULT_STATS_FILTER } from '../../domain/statistics/statsScope';
import { formatDay } from '../../format/dates';
import { MISSING_VALUE } from '../../format/numbers';
import { formatRecordValue, RECORD_LABELS, RECORDS_EXPLANATION } from '../../format/recordLabels';
import { useTabNavigation, type TabScreenProps } from '../../navigation/types';
import { GUTTER } from '../../theme/tokens';
import { FilterSummary } from './filter/FilterSummary';
import { useStatsScope, type ScopeProps } from './useStatsScope';

export function RecordsScreen({ route }: TabScreenProps<'Records'>): ReactNode {
  const scope = useStatsScope(route.params?.filter ?? DEFAULT_STATS_FILTER);
  const records = useMemo(() => computeRecords(scope.matches), [scope]);

  return (
    <Screen
      header={
        <ScreenHeader title="Records">
          <InfoButton title="Records" explanation={RECORDS_EXPLANATION} size={24} />
        </ScreenHeader>
      }
    >
      <FilterSummary filter={scope.filter} />
      {chunk(RECORD_KINDS, 2).map((kinds) => (
        <Row key={kinds.join()} align="stretch" gap={GUTTER}>
          {kinds.map((kind) => (
            <RecordTile key={kind} scope={scope} kind={kind} record={records[kind]} />
          ))}
        </Row>
      ))}
    </Screen>
  );
}

type RecordTileProps = ScopeProps & { kind: RecordKind; record: PersonalRecord | null };

function RecordTile({ scope, kind, record }: RecordTileProps): ReactNode {
  const navigation = useTabNavigation();
  const { title, requirement } = RECORD_LABELS[kind];
  const value = record ? formatRecordValue(kind, record.value) : MISSING_VALUE;
  const caption = record ? formatDay(record.playedDate, scope.today) : requirement;
  const openMatch = record
    ? () => navigation.navigate('MatchDetail', { matchId: record.matchId })
    : undefined;

  return (
    <Card
      accessibilityLabel={`${title}: ${value}, ${caption}`}
      onPress={openMatch}
      style={styles.tile}
    >
      <Row justify="space-between">
        <Circle size={44} color={record ? 'goldTint' : 'raisedSurface'}>
          <Icon name={RECORD_ICONS[kind]} size={22} color={record ? 'gold' : 'secondaryText'} />
        </Circle>
        {record && <Icon name="chevron-forward" size={18} color="secondaryText" />}
      </Row>
      <Column gap={2} style={styles.figure}>
        <AppText variant="title" maxFontSizeMultiplier={1.3}>
          {value}
        </AppText>
        <AppText variant="captionStrong">{title}</AppText>
      </Column>
      <AppText variant="caption" color="secondaryText">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingHorizontal: GUTTER },
  figure: { flexGrow: 1 },
});
