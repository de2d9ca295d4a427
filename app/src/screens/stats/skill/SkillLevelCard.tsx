import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Ring } from '../../../components/Ring';
import { ChangeText } from '../../../components/stats/ChangeText';
import { useIsNarrowScreen } from '../../../components/stats/useIsNarrowScreen';
import type { EstimatedSkillLevel } from '../../../domain/skill/skillLevel';
import { getLevelRatio } from '../../../domain/skill/skillTrend';
import { formatLevel } from '../../../format/numbers';
import { describeLevelChange } from '../../../format/skillLabels';
import type { Colors } from '../../../theme/colors';
import { useTheme, useThemedStyles } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';

export function SkillLevelCard({ skillLevel }: { skillLevel: EstimatedSkillLevel }): ReactNode {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isNarrow = useIsNarrowScreen();
  const { estimate, label, change, isProvisional } = skillLevel;
  const levelText = formatLevel(estimate.level);

  return (
    <Card style={styles.card}>
      <LinearGradient
        colors={[colors.accentTint, colors.surface]}
        start={{ x: 0, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <Row gap={spacing.md}>
        <Ring
          size={isNarrow ? 88 : 104}
          ratio={getLevelRatio(estimate.level)}
          text={levelText}
          accessibilityLabel={`Level ${levelText}`}
        />
        <Column fill gap={spacing.xs}>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
          {isProvisional && (
            <Row gap={spacing.xs}>
              <Icon name="hourglass-outline" size={14} />
              <AppText variant="captionStrong">Provisional</AppText>
            </Row>
          )}
          {change !== null && <ChangeText change={describeLevelChange(change)} />}
          <AppText variant="caption" color="secondaryText">
            On a scale of 1.0 to 7.0, from your last {estimate.matchCount} matches
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { overflow: 'hidden', borderWidth: 1, borderColor: colors.accent },
  });
