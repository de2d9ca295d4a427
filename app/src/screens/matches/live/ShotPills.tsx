import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { removeShot, type IndexedShot } from '../../../domain/scoring/matchLog';
import { SHOT_TYPE_LABELS } from '../../../format/shotLabels';
import { useStores } from '../../../stores/StoresContext';
import type { Colors } from '../../../theme/colors';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { MIN_TARGET_SIZE, radius, spacing } from '../../../theme/tokens';

type ShotPillsProps = { shots: IndexedShot[]; emptyText: string };

/** The tags of one point, on one line that scrolls to the newest. A tap removes a tag. */
export function ShotPills({ shots, emptyText }: ShotPillsProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { liveMatch } = useStores();
  const scrollViewRef = useRef<ScrollView>(null);

  if (shots.length === 0) {
    return (
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={1.2}
        style={styles.fill}
      >
        {emptyText}
      </AppText>
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.content}
      style={styles.fill}
    >
      {shots.map(({ shotIndex, type, outcome }) => {
        const typeLabel = SHOT_TYPE_LABELS[type];
        const label = outcome === 'inPlay' ? typeLabel : `${typeLabel} · ${outcome}`;
        return (
          <Touchable
            key={shotIndex}
            aria-label={`Remove ${label}`}
            onPress={() => liveMatch.editLog((log) => removeShot(log, shotIndex))}
            style={styles.target}
          >
            <Row gap={spacing.xs} style={styles.pill}>
              <AppText variant="caption">{label}</AppText>
              <Icon name="close" size={15} color="secondaryText" />
            </Row>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    content: { alignItems: 'center', gap: spacing.xs },
    target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
    pill: {
      paddingLeft: spacing.sm + 2,
      paddingRight: spacing.sm - 2,
      paddingVertical: spacing.xs,
      borderRadius: radius.full,
      backgroundColor: colors.raisedSurface,
    },
  });
