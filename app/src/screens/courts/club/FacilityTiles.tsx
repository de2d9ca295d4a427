import { FACILITY_NAMES, type Facilities } from '@tanteo/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FACILITY_ICONS } from '../../../components/booking/facilityIcons';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { FACILITY_LABELS } from '../../../format/bookingLabels';
import type { Colors } from '../../../theme/colors';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { radius, spacing } from '../../../theme/tokens';

/** Every facility, with those that the club lacks struck through. */
export function FacilityTiles({ facilities }: { facilities: Facilities }): ReactNode {
  const styles = useThemedStyles(createStyles);

  return (
    <Row gap={spacing.xs}>
      {FACILITY_NAMES.map((name) => (
        <Column
          key={name}
          accessible
          aria-label={`${FACILITY_LABELS[name]}: ${facilities[name] ? 'yes' : 'no'}`}
          fill
          align="center"
          gap={2}
          style={[styles.tile, facilities[name] && styles.availableTile]}
        >
          <Icon
            name={FACILITY_ICONS[name]}
            size={18}
            color={facilities[name] ? 'accent' : 'secondaryText'}
          />
          <AppText
            variant="footnote"
            color={facilities[name] ? 'text' : 'secondaryText'}
            maxFontSizeMultiplier={1.2}
            style={!facilities[name] && styles.missingLabel}
          >
            {FACILITY_LABELS[name]}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    tile: {
      paddingVertical: 6,
      borderRadius: radius.sm,
      borderWidth: 1,
      borderColor: colors.raisedSurface,
    },
    availableTile: { backgroundColor: colors.raisedSurface },
    missingLabel: { textDecorationLine: 'line-through' },
  });
