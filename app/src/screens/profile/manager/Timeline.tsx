import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { formatMinuteOfDay } from '../../../domain/calendar/clockTime';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { ColorName } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';

const LABEL_MAX_FONT_SCALE = 1.2;

export type TimelineSegment = { startMinute: number; endMinute: number; color: ColorName };

type TimelineProps = {
  /** A later segment is drawn over an earlier one. */
  rows: { label: string; segments: TimelineSegment[] }[];
  labelWidth: number;
  accessibilityLabel: string;
};

/** Rows of time ranges over one axis, which runs from the earliest start to the latest end. */
export function Timeline({ rows, labelWidth, accessibilityLabel }: TimelineProps): ReactNode {
  const { colors } = useTheme();
  const { formatClockTime } = useTimeFormat();
  const allSegments = rows.flatMap(({ segments }) => segments);
  if (allSegments.length === 0) return null;

  const firstMinute = Math.min(...allSegments.map(({ startMinute }) => startMinute));
  const lastMinute = Math.max(...allSegments.map(({ endMinute }) => endMinute));
  const middleMinute = Math.round((firstMinute + lastMinute) / 2);
  const toAxisLength = (minuteCount: number): DimensionValue =>
    `${(100 * minuteCount) / (lastMinute - firstMinute)}%`;

  function renderSegment(
    { startMinute, endMinute, color }: TimelineSegment,
    index: number,
  ): ReactNode {
    const appearance = {
      left: toAxisLength(startMinute - firstMinute),
      width: toAxisLength(endMinute - startMinute),
      borderColor: colors.surface,
      backgroundColor: colors[color],
    };
    return <View key={index} style={[styles.segment, appearance]} />;
  }

  return (
    <Column gap={2} accessible role="img" aria-label={accessibilityLabel}>
      {rows.map(({ label, segments }) => (
        <Row key={label} gap={0}>
          <View style={[styles.rowLabel, { width: labelWidth }]}>
            <TimelineLabel text={label} />
          </View>
          <View style={styles.track}>
            {segments.length > 0 ? segments.map(renderSegment) : <TimelineLabel text="Closed" />}
          </View>
        </Row>
      ))}
      <Row justify="space-between" style={{ marginLeft: labelWidth }}>
        {[firstMinute, middleMinute, lastMinute].map((minute) => (
          <TimelineLabel key={minute} text={formatClockTime(formatMinuteOfDay(minute))} />
        ))}
      </Row>
    </Column>
  );
}

function TimelineLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText
      variant="footnote"
      color="secondaryText"
      numberOfLines={1}
      ellipsizeMode="middle"
      maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  rowLabel: { paddingRight: spacing.xs },
  track: { flex: 1, justifyContent: 'center', minHeight: 18 },
  // The border has the card's colour, and separates adjacent segments.
  segment: { position: 'absolute', top: 0, bottom: 0, borderWidth: 1, borderRadius: 5 },
});
