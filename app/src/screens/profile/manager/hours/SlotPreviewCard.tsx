import type { ReactNode } from 'react';

import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { CardHeader } from '../../../../components/CardHeader';
import { Row } from '../../../../components/Layout';
import { Pill } from '../../../../components/Pill';
import { formatMinuteOfDay } from '../../../../domain/calendar/clockTime';
import { getSlotPlan } from '../../../../domain/manager/openingHours';
import type { OpeningHours } from '../../../../domain/manager/templateGroups';
import { formatQuantity } from '../../../../format/numbers';
import { useTimeFormat } from '../../../../hooks/useTimeFormat';

export function SlotPreviewCard({ hours }: { hours: OpeningHours }): ReactNode {
  const { formatClockTime } = useTimeFormat();
  const { startMinutes, unusedMinutes, closesNextDay } = getSlotPlan(hours);
  const notes = [
    closesNextDay && `Closes at ${formatClockTime(hours.close)} the next day.`,
    unusedMinutes > 0 && `The last ${unusedMinutes} min are too short for a slot.`,
    'Existing bookings are kept.',
  ];

  return (
    <Card>
      <CardHeader title={`${formatQuantity(startMinutes.length, 'slot')} a day on each court`} />
      <Row wrap gap={6}>
        {startMinutes.map((startMinute) => (
          <Pill
            key={startMinute}
            label={formatClockTime(formatMinuteOfDay(startMinute))}
            tone="accent"
          />
        ))}
      </Row>
      <AppText variant="caption" color="secondaryText">
        {notes.filter(Boolean).join(' ')}
      </AppText>
    </Card>
  );
}
