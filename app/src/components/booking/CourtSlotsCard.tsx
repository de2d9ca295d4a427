import type { Booking, Court, Slot } from '@tanteo/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findSlotBooking } from '../../domain/booking/bookingLists';
import { formatCourtType, formatSlotLengths } from '../../format/bookingLabels';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useServices } from '../../services/ServicesContext';
import type { Colors } from '../../theme/colors';
import { useThemedStyles } from '../../theme/ThemeContext';
import { MIN_TARGET_SIZE, radius } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';

const CELL_PADDING = 3;
const TIME_COLORS = { free: 'accent', yours: 'onAccent', taken: 'secondaryText' } as const;

type CourtSlotsCardProps = {
  court: Court;
  /** One day's free and taken slots. Those of other courts are left out. */
  slots: readonly Slot[];
  /** The player's bookings, whose slots are marked. */
  ownBookings?: readonly Booking[];
  /** Only a free slot can be selected. */
  onSelectSlot: (slot: Slot) => void;
};

/** Each slot is a button named like `Court 1, 18:00, free`. */
export function CourtSlotsCard({
  court,
  slots,
  ownBookings = [],
  onSelectSlot,
}: CourtSlotsCardProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { formatClockTime } = useTimeFormat();
  const { uses24HourClock } = useServices().system.getRegionalSettings();
  const courtSlots = slots.filter(({ courtId }) => courtId === court.id);
  const hasSlots = courtSlots.length > 0;

  function getSlotState(slot: Slot): keyof typeof TIME_COLORS {
    if (slot.status === 'free') return 'free';
    return findSlotBooking(ownBookings, slot) ? 'yours' : 'taken';
  }

  function renderSlot(slot: Slot): ReactNode {
    const state = getSlotState(slot);
    const startTime = formatClockTime(slot.localStartTime);

    return (
      <View key={slot.start} style={[styles.cell, !uses24HourClock && styles.wideCell]}>
        <Touchable
          aria-label={`${court.name}, ${startTime}, ${state}`}
          disabled={state !== 'free'}
          onPress={() => onSelectSlot(slot)}
          style={[styles.slot, styles[state]]}
        >
          {state === 'yours' && <Icon name="checkmark" size={14} color="onAccent" />}
          <AppText
            variant={state === 'taken' ? 'caption' : 'captionStrong'}
            color={TIME_COLORS[state]}
            align="center"
            maxFontSizeMultiplier={1.5}
            style={state === 'taken' && styles.takenTime}
          >
            {startTime}
          </AppText>
        </Touchable>
      </View>
    );
  }

  return (
    <Card>
      <Row>
        <AppText role="heading" variant="bodyStrong" style={styles.courtName}>
          {court.name}
        </AppText>
        <AppText variant="caption" color="secondaryText" align="right" style={styles.courtType}>
          {formatCourtType(court.indoor)} · {hasSlots ? formatSlotLengths(courtSlots) : 'No slots'}
        </AppText>
      </Row>
      {hasSlots && (
        <Row wrap gap={0} style={styles.grid}>
          {courtSlots.map(renderSlot)}
        </Row>
      )}
    </Card>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    courtName: { flex: 1 },
    courtType: { maxWidth: '60%' },
    grid: { margin: -CELL_PADDING },
    cell: { width: '25%', padding: CELL_PADDING },
    wideCell: { width: '33.33%' },
    slot: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: MIN_TARGET_SIZE,
      borderRadius: radius.sm,
    },
    free: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.accentTint },
    yours: { opacity: 1, backgroundColor: colors.accent },
    taken: { opacity: 1, backgroundColor: colors.raisedSurface },
    takenTime: { textDecorationLine: 'line-through' },
  });
