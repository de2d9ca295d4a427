import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RECORD_ICONS } from '../../../components/stats/recordIcons';
import { StatCard, StatRows } from '../../../components/stats/StatCard';
import { RECORD_KINDS, type PersonalRecords } from '../../../domain/statistics/records';
import { MISSING_VALUE } from '../../../format/numbers';
import {
  formatRecordValue,
  RECORD_LABELS,
  RECORDS_EXPLANATION,
} from '../../../format/recordLabels';
import { useTabNavigation } from '../../../navigation/types';
import type { ScopeProps } from '../useStatsScope';

const PREVIEW_KINDS = RECORD_KINDS.slice(0, 3);

export function RecordsCard({
  scope,
  records,
}: ScopeProps & { records: PersonalRecords }): ReactNode {
  const navigation = useTabNavigation();

  return (
    <StatCard
      title="Records"
      explanation={RECORDS_EXPLANATION}
      accessory={
        <Button
          variant="link"
          label="See All"
          accessibilityLabel="See All Records"
          onPress={() => navigation.navigate('Records', { filter: scope.filter })}
        />
      }
    >
      <StatRows>
        {PREVIEW_KINDS.map((kind) => {
          const record = records[kind];
          const { title, requirement } = RECORD_LABELS[kind];
          const icon = <IconCircle name={RECORD_ICONS[kind]} color="gold" />;
          return record ? (
            <ListRow
              key={kind}
              leading={icon}
              title={formatRecordValue(kind, record.value)}
              subtitle={title}
              onPress={() => navigation.navigate('MatchDetail', { matchId: record.matchId })}
            />
          ) : (
            <ListRow
              key={kind}
              leading={icon}
              title={title}
              subtitle={requirement}
              value={MISSING_VALUE}
            />
          );
        })}
      </StatRows>
    </StatCard>
  );
}
