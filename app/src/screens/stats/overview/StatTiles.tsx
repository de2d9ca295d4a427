import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { InfoButton } from '../../../components/InfoButton';
import { Column, Row } from '../../../components/Layout';
import { ChangeArrow } from '../../../components/stats/ChangeText';
import type { SkillLevel } from '../../../domain/skill/skillLevel';
import type { OverviewStats } from '../../../domain/statistics/overviewStats';
import { formatLevel, formatPercent, formatQuantity, MISSING_VALUE } from '../../../format/numbers';
import { formatLevelChange } from '../../../format/skillLabels';
import {
  describeChange,
  formatCases,
  formatRequirement,
  formatWinCount,
  getDirection,
  type CaseUnit,
  type Direction,
} from '../../../format/statsLabels';
import { useTabNavigation } from '../../../navigation/types';
import { GUTTER, spacing } from '../../../theme/tokens';
import type { ScopeProps } from '../useStatsScope';

const EXPLANATION = [
  'Accuracy is your winners out of the winners and errors that you tagged.',
  'Points won is your pair’s share of the points in the matches that you scored live.',
  'Skill level runs from 1.0 to 7.0 and follows your latest matches, whatever the period or filter.',
].join('\n\n');

export type TileTab = 'shots' | 'points';

type TileContent = { value: string; caption: string; direction?: Direction };

type StatTilesProps = ScopeProps & { stats: OverviewStats; onOpenTab: (tab: TileTab) => void };

export function StatTiles({ scope, stats, onOpenTab }: StatTilesProps): ReactNode {
  const navigation = useTabNavigation();
  const { scoredMatchCount } = stats;
  const isPartlyScored = scoredMatchCount > 0 && scoredMatchCount < stats.totals.matchCount;

  function describeTotal(key: 'accuracy' | 'pointsWon', unit: CaseUnit): TileContent {
    const rate = stats.totals[key];
    return {
      value: formatPercent(rate.ratio),
      caption: rate.ratio === null ? formatRequirement(rate, unit) : formatWinCount(rate),
      direction: describeChange(rate, stats.previousTotals[key], scope.period)?.direction,
    };
  }

  return (
    <Column>
      <Row align="stretch">
        <Tile
          label="Accuracy"
          {...describeTotal('accuracy', 'shot')}
          onPress={() => onOpenTab('shots')}
        />
        <Tile
          label="Points won"
          {...describeTotal('pointsWon', 'livePoint')}
          onPress={() => onOpenTab('points')}
        />
        <Tile
          label="Skill level"
          {...describeSkill(stats.skill)}
          onPress={() => navigation.navigate('SkillEstimate')}
        />
      </Row>
      <Row style={styles.footer}>
        <AppText variant="footnote" color="secondaryText" style={styles.footnote}>
          {isPartlyScored
            ? `Points cover the ${formatCases(scoredMatchCount, 'match')} scored live.`
            : 'Tap a figure to see what is behind it.'}
        </AppText>
        <InfoButton title="These Figures" explanation={EXPLANATION} style={styles.infoButton} />
      </Row>
    </Column>
  );
}

function describeSkill(skill: SkillLevel): TileContent {
  if (skill.status === 'locked') {
    const missingMatches = formatQuantity(skill.missingMatchCount, 'more match', 'more matches');
    return { value: MISSING_VALUE, caption: `Needs ${missingMatches}` };
  }
  const value = formatLevel(skill.estimate.level);
  if (skill.isProvisional) return { value, caption: 'Provisional' };
  if (!skill.change) return { value, caption: skill.label };
  return { value, caption: formatLevelChange(skill.change), direction: getDirection(skill.change) };
}

type TileProps = TileContent & { label: string; onPress: () => void };

function Tile({ label, value, caption, direction, onPress }: TileProps): ReactNode {
  return (
    <Card
      accessibilityLabel={`${label}: ${value}, ${caption}`}
      onPress={onPress}
      style={styles.tile}
    >
      <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      <Row wrap gap={2}>
        <AppText variant="title" maxFontSizeMultiplier={1.2}>
          {value}
        </AppText>
        {direction && <ChangeArrow direction={direction} />}
      </Row>
      <AppText variant="footnote" color="secondaryText" maxFontSizeMultiplier={1.3}>
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, padding: GUTTER, paddingRight: spacing.xs },
  footer: { paddingLeft: GUTTER, paddingRight: spacing.xs, marginBottom: -spacing.xs },
  footnote: { flex: 1 },
  infoButton: { marginVertical: -GUTTER },
});
