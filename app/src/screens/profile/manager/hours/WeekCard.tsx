import type { SlotTemplate } from '@tanteo/contract';
import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { CardHeader } from '../../../../components/CardHeader';
import { WEEKDAYS } from '../../../../domain/calendar/localDate';
import { countWeeklySlots, getSlotPlan } from '../../../../domain/manager/openingHours';
import { getHoursKey } from '../../../../domain/manager/templateGroups';
import { formatWeekday } from '../../../../format/dates';
import { formatWeeklySlots } from '../../../../format/managerLabels';
import { formatQuantity } from '../../../../format/numbers';
import { Timeline, type TimelineSegment } from '../Timeline';

function listSlotSegments(templates: SlotTemplate[], weekday: number): TimelineSegment[] {
  const dayTemplates = templates.filter((template) => template.weekday === weekday);
  return uniqBy(dayTemplates, getHoursKey).flatMap((template) =>
    getSlotPlan(template).startMinutes.map((startMinute) => ({
      startMinute,
      endMinute: startMinute + template.lengthMin,
      color: 'accent',
    })),
  );
}

/** The slots of all courts, drawn over each other, on each weekday. */
export function WeekCard({ templates }: { templates: SlotTemplate[] }): ReactNode {
  const rows = WEEKDAYS.map((weekday) => ({
    label: formatWeekday(weekday),
    segments: listSlotSegments(templates, weekday),
  }));
  const openDayCount = rows.filter(({ segments }) => segments.length > 0).length;

  return (
    <Card>
      <CardHeader title="Opening Hours" />
      <AppText variant="title">{formatWeeklySlots(countWeeklySlots(templates))}</AppText>
      <Timeline
        rows={rows}
        labelWidth={36}
        accessibilityLabel={`Open ${formatQuantity(openDayCount, 'day')} a week`}
      />
    </Card>
  );
}
