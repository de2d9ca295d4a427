import { useMemo, type ReactNode } from 'react';

import { findNewRecords } from '../../domain/statistics/records';
import { formatRecordValue, RECORD_LABELS } from '../../format/recordLabels';
import { usePlayerHistory } from '../../hooks/usePlayerHistory';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { RECORD_ICONS } from './recordIcons';

/** The all-time records that a match set. Renders nothing if it set none. */
export function NewRecordsCard({ matchId }: { matchId: string }): ReactNode {
  const history = usePlayerHistory();
  const records = useMemo(() => findNewRecords(history, matchId), [history, matchId]);

  if (records.length === 0) return null;
  return (
    <Card style={{ gap: 2, paddingBottom: 6 }}>
      <AppText role="heading" variant="overline" color="gold">
        {records.length === 1 ? 'New Record' : 'New Records'}
      </AppText>
      <Column gap={0}>
        {records.map(({ kind, value, previousValue }) => (
          <ListRow
            key={kind}
            leading={<IconCircle name={RECORD_ICONS[kind]} color="gold" />}
            title={RECORD_LABELS[kind].title}
            subtitle={`Previous best: ${formatRecordValue(kind, previousValue)}`}
            trailing={
              <AppText variant="bodyStrong" color="gold" align="right">
                {formatRecordValue(kind, value)}
              </AppText>
            }
          />
        ))}
      </Column>
    </Card>
  );
}
