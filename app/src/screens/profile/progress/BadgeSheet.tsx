import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { MetricBar } from '../../../components/MetricBar';
import { BadgeHero } from '../../../components/progress/BadgeHero';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import type { BadgeStatus } from '../../../domain/progress/badges';
import { formatBadgeProgress, formatBadgeRecord } from '../../../format/badgeLabels';
import { formatDay } from '../../../format/dates';
import { useToday } from '../../../hooks/useClock';

type BadgeSheetProps = { badge: BadgeStatus; onClose: () => void };

export function BadgeSheet({ badge, onClose }: BadgeSheetProps): ReactNode {
  const today = useToday();
  const { code, earnedDate, currentCount, targetCount } = badge;
  const isEarned = earnedDate !== null;
  const recordText = formatBadgeRecord(badge);

  return (
    <Sheet title={isEarned ? 'Earned Badge' : 'Locked Badge'} onClose={onClose}>
      <BadgeHero code={code} isEarned={isEarned} />
      {isEarned ? (
        <RowGroup>
          <ListRow title="Earned" value={formatDay(earnedDate, today)} />
          {recordText !== null && <ListRow title="Current record" value={recordText} />}
        </RowGroup>
      ) : (
        <Card>
          <MetricBar
            label="So far"
            value={formatBadgeProgress(badge)}
            ratio={currentCount / targetCount}
          />
        </Card>
      )}
    </Sheet>
  );
}
