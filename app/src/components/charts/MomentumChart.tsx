import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import { TEAMS, type Team } from '../../domain/scoring/types';
import type { MatchFlow } from '../../domain/statistics/matchFlow';
import { describeMomentum } from '../../format/matchFlowLabels';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { TEAM_COLORS } from '../../theme/teamColors';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';

const LINE_WIDTH = 2;
const AREA_OPACITY = 0.18;
const LEAD_SIGNS: Record<Team, number> = { us: 1, them: -1 };

type MomentumChartProps = {
  /** Must hold at least one point. */
  flow: MatchFlow;
  height: number;
};

/** The running point difference of a match: our lead above the axis and theirs below it. */
export function MomentumChart({ flow, height }: MomentumChartProps): ReactNode {
  const { width, onLayout } = useMeasuredWidth();

  return (
    <Column
      accessible
      role="img"
      aria-label={describeMomentum(flow)}
      gap={spacing.xs}
      onLayout={onLayout}
    >
      <View style={{ height }}>
        {width > 0 && <MomentumPlot flow={flow} width={width} height={height} />}
      </View>
      <Row gap={0}>
        {flow.sets.map(({ startIndex, endIndex }, setIndex) => (
          <AppText
            key={startIndex}
            variant="footnote"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={[styles.setLabel, { flex: endIndex - startIndex }]}
          >
            Set {setIndex + 1}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

function MomentumPlot({ flow, width, height }: MomentumChartProps & { width: number }): ReactNode {
  const { colors } = useTheme();
  const { momentum, sets } = flow;
  const maxValue = Math.max(...momentum);
  const pointHeight = (height - 2 * LINE_WIDTH) / (maxValue - Math.min(...momentum));
  const getX = (index: number): number => (index / (momentum.length - 1)) * width;
  const getY = (value: number): number => LINE_WIDTH + (maxValue - value) * pointHeight;

  // Momentum moves in steps of one, so no segment crosses the axis: each belongs to one team.
  function createPaths(team: Team): { line: string; area: string } {
    const isLeading = (value = 0): boolean => Math.sign(value) === LEAD_SIGNS[team];
    const vertices = momentum.map(
      (value, index) => `${getX(index)},${getY(isLeading(value) ? value : 0)}`,
    );
    const lineCommands = vertices.map((vertex, index) =>
      isLeading(momentum[index]) || isLeading(momentum[index - 1]) ? `L${vertex}` : `M${vertex}`,
    );
    return { line: lineCommands.join(''), area: `M${vertices.join('L')}V${getY(0)}Z` };
  }

  return (
    <Svg width={width} height={height}>
      <Line x1={0} x2={width} y1={getY(0)} y2={getY(0)} stroke={colors.border} />
      {sets.slice(1).map(({ startIndex }) => (
        <Path
          key={startIndex}
          d={`M${getX(startIndex)},0V${height}`}
          stroke={colors.fieldBorder}
          strokeDasharray="2 4"
        />
      ))}
      {TEAMS.map((team) => {
        const { line, area } = createPaths(team);
        const color = colors[TEAM_COLORS[team]];
        return (
          <G key={team}>
            <Path d={area} fill={color} fillOpacity={AREA_OPACITY} />
            <Path
              d={line}
              fill="none"
              stroke={color}
              strokeWidth={LINE_WIDTH}
              strokeLinejoin="round"
            />
          </G>
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  setLabel: { minWidth: 36 },
});
