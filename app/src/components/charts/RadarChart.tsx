import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useTheme } from '../../theme/ThemeContext';
import { textVariants } from '../../theme/tokens';
import { AppText } from '../AppText';
import { createRadarShape, getAxisPoint, type RadarShape } from './radarGeometry';

const MAX_RADIUS = 104;
const LABEL_WIDTH = 76;
const LABEL_HEIGHT = textVariants.caption.lineHeight;
const LABEL_OFFSET = 13;
const TOP_MARGIN = LABEL_OFFSET + LABEL_HEIGHT / 2;
/** The width that the labels need on each side of the grid. */
const LABEL_MARGIN = 56;
const GRID_RATIOS = [0.25, 0.5, 0.75, 1];

/** Ratios run from 0 at the centre to 1 at the rim; `null` is left out. */
type RadarAxis = { label: string; ratio: number | null; previousRatio: number | null };

type RadarChartProps = { axes: readonly RadarAxis[]; summary: string };

export function RadarChart({ axes, summary }: RadarChartProps): ReactNode {
  const { width, onLayout } = useMeasuredWidth();
  const radius = width === 0 ? MAX_RADIUS : Math.min(MAX_RADIUS, width / 2 - LABEL_MARGIN);
  const layout = {
    width,
    radius,
    height: 2 * radius + TOP_MARGIN + LABEL_OFFSET,
    centerY: radius + TOP_MARGIN,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={onLayout}
      style={{ height: layout.height }}
    >
      {width > 0 && (
        <>
          <RadarPlot axes={axes} layout={layout} />
          <RadarLabels axes={axes} layout={layout} />
        </>
      )}
    </View>
  );
}

type RadarLayerProps = {
  axes: readonly RadarAxis[];
  layout: { width: number; height: number; radius: number; centerY: number };
};

function RadarPlot({ axes, layout }: RadarLayerProps): ReactNode {
  const { width, height, radius, centerY } = layout;
  const { colors } = useTheme();
  const createShape = (getRatio: (axis: RadarAxis) => number | null): RadarShape =>
    createRadarShape(axes.map(getRatio), radius);
  const current = createShape((axis) => axis.ratio);
  const previous = createShape((axis) => axis.previousRatio);

  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${-centerY} ${width} ${height}`}>
      {GRID_RATIOS.map((ratio) => (
        <Path key={ratio} d={createShape(() => ratio).outlinePath} stroke={colors.border} />
      ))}
      <Path d={createShape(() => 1).spokePath} stroke={colors.border} strokeWidth={0.5} />
      <Path d={current.spokePath} stroke={colors.accent} strokeOpacity={0.35} />
      <Path d={current.fillPath} fill={colors.accent} fillOpacity={0.2} />
      <Path
        d={previous.outlinePath}
        stroke={colors.secondaryText}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
      {previous.vertices.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={2} fill={colors.secondaryText} />
      ))}
      <Path d={current.outlinePath} stroke={colors.accent} strokeWidth={2} />
      {current.vertices.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={3} fill={colors.accent} />
      ))}
    </Svg>
  );
}

function RadarLabels({ axes, layout }: RadarLayerProps): ReactNode {
  const { width, radius, centerY } = layout;

  return axes.map(({ label, ratio }, index) => {
    // Labels are wider than tall, so their centres lie on an ellipse.
    const { x } = getAxisPoint(index, axes.length, radius + LABEL_WIDTH / 2 - 4);
    const { y } = getAxisPoint(index, axes.length, radius + LABEL_OFFSET);
    const position = {
      left: width / 2 + x - LABEL_WIDTH / 2,
      top: centerY + y - LABEL_HEIGHT / 2,
    };
    return (
      <AppText
        key={label}
        variant="caption"
        color={ratio === null ? 'secondaryText' : 'text'}
        align="center"
        allowFontScaling={false}
        style={[styles.label, position]}
      >
        {label}
      </AppText>
    );
  });
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH },
});
