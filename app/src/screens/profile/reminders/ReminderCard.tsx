import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Circle } from '../../../components/Circle';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { toLocalDate } from '../../../domain/calendar/localDate';
import { isActive } from '../../../domain/reminders/reminderLists';
import { getClockTime, getNextOccurrence } from '../../../domain/reminders/schedule';
import type { Reminder } from '../../../domain/reminders/types';
import { formatRelativeDay } from '../../../format/dates';
import { formatLeadTime, formatRepeat, REMINDER_KIND_LABELS } from '../../../format/reminderLabels';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { GUTTER } from '../../../theme/tokens';
import { REMINDER_KIND_ICONS } from './kindIcons';
import { LinkPill } from './LinkPill';

type ReminderCardProps = { reminder: Reminder; now: Date; onPress: () => void };

export function ReminderCard({ reminder, now, onPress }: ReminderCardProps): ReactNode {
  const { formatClockTime } = useTimeFormat();
  const occurrence = getNextOccurrence(reminder, now);
  const isPast = occurrence <= now;

  return (
    <Card onPress={onPress}>
      <Row gap={GUTTER}>
        <Circle size={40} color={isPast ? 'raisedSurface' : 'accentTint'}>
          <Icon
            name={REMINDER_KIND_ICONS[reminder.kind]}
            color={isPast ? 'secondaryText' : 'accent'}
          />
        </Circle>
        <Column fill gap={0}>
          <AppText variant="bodyStrong">{REMINDER_KIND_LABELS[reminder.kind]}</AppText>
          <AppText variant="caption" color="secondaryText">
            {formatRelativeDay(toLocalDate(occurrence), toLocalDate(now))}
          </AppText>
        </Column>
        <AppText
          variant="heading"
          color={isPast ? 'secondaryText' : 'text'}
          maxFontSizeMultiplier={1.2}
        >
          {formatClockTime(getClockTime(reminder))}
        </AppText>
      </Row>
      {!isPast && (
        <Row wrap>
          {isActive(reminder, now) ? (
            <Pill icon="notifications-outline" label={formatLeadTime(reminder.leadMin)} />
          ) : (
            <Pill icon="notifications-off-outline" label="Notification time passed" />
          )}
          {reminder.repeat !== 'none' && <Pill icon="repeat" label={formatRepeat(reminder)} />}
          <LinkPill link={reminder} />
        </Row>
      )}
    </Card>
  );
}
