import type { Court, Slot } from '@tanteo/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCourtType, formatSlotLengths } from '../../format/bookingLabels';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useServices } from '../../services/ServicesContext';
import type { Colors } from '../../theme/colors';
import { useThemedStyles } from '../../theme/ThemeContext';
import { MIN_TARGET_SIZE, radius } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';

const CELL_PADDING = 3;

type CourtSlotsCardProps = {
  court: Court;
  /** One day's slots. Those of other courts are left out. */
  slots: readonly Slot[];
  /** Only a free slot can be selected. */
  onSelectSlot: (slot: Slot) => void;
};

/** Each slot is a button named like `Court 1, 18:00, free`. */
export function CourtSlotsCard({ court, slots, onSelectSlot }: CourtSlotsCardProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { formatClockTime } = useTimeFormat();
  const { uses24HourClock } = useServices().system.getRegionalSettings();
  const courtSlots = slots.filter(({ courtId }) => courtId === court.id);
  const hasSlots = courtSlots.length > 0;

  function renderSlot(slot: Slot): ReactNode {
    const isFree = slot.status === 'free';
    const startTime = formatClockTime(slot.localStartTime);

    return (
      <View key={slot.start} style={[styles.cell, !uses24HourClock && styles.wideCell]}>
        <Touchable
          aria-label={`${court.name}, ${startTime}, ${slot.status}`}
          disabled={!isFree}
          onPress={() => onSelectSlot(slot)}
          style={[styles.slot, isFree ? styles.freeSlot : styles.disabledSlot]}
        >
          <AppText
            variant={isFree ? 'captionStrong' : 'caption'}
            color={isFree ? 'accent' : 'secondaryText'}
            align="center"
            maxFontSizeMultiplier={1.5}
            style={!isFree && styles.disabledTime}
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
    slot: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE, borderRadius: radius.sm },
    freeSlot: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.accentTint },
    disabledSlot: { opacity: 1, backgroundColor: colors.raisedSurface },
    disabledTime: { textDecorationLine: 'line-through' },
  });
