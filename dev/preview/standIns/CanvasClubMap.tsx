import { Circle } from '@tanteo/app/src/components/Circle';
import { Icon } from '@tanteo/app/src/components/Icon';
import { Touchable } from '@tanteo/app/src/components/Touchable';
import { getMapFrame, listFramedClubs } from '@tanteo/app/src/domain/booking/mapFrame';
import type { ClubMapProps, Position } from '@tanteo/app/src/services/types';
import type { Colors } from '@tanteo/app/src/theme/colors';
import { useThemedStyles } from '@tanteo/app/src/theme/ThemeContext';
import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const GRID_SPACING = 32;
const PIN_SIZE = 32;
const FRAME_PADDING = 24;

type Size = { width: number; height: number };
type Offset = { left: number; top: number };

/** Returns an equirectangular projection that fits `positions` into the canvas. */
function createProjection(
  positions: Position[],
  { width, height }: Size,
): (position: Position) => Offset {
  const { lat: latRange, lon: lonRange } = getMapFrame(positions);
  const lonScale = Math.cos((latRange.center * Math.PI) / 180);
  const pixelsPerDegree = Math.min(
    (width - 2 * FRAME_PADDING) / (lonRange.span * lonScale),
    (height - 2 * FRAME_PADDING) / latRange.span,
  );

  return ({ lat, lon }) => ({
    left: width / 2 + (lon - lonRange.center) * lonScale * pixelsPerDegree,
    top: height / 2 - (lat - latRange.center) * pixelsPerDegree,
  });
}

/** Club pins on a plain grid, because react-native-maps does not run in a browser. */
export function CanvasClubMap({
  origin,
  pins,
  selectedPinId,
  onSelectPin,
}: ClubMapProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const selectedPins = pins.filter((pin) => pin.id === selectedPinId);
  const framedPins = [...listFramedClubs(origin, pins), ...selectedPins];
  const projectPosition = createProjection([origin, ...framedPins], size);

  return (
    <View style={styles.canvas} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {range(GRID_SPACING / 2, size.width, GRID_SPACING).map((left) => (
        <View key={left} style={[styles.gridLine, { left, width: 1, height: size.height }]} />
      ))}
      {range(GRID_SPACING / 2, size.height, GRID_SPACING).map((top) => (
        <View key={top} style={[styles.gridLine, { top, width: size.width, height: 1 }]} />
      ))}
      <View style={[styles.marker, projectPosition(origin)]}>
        <Circle size={26} color="opponentTint">
          <Circle size={12} color="opponent" />
        </Circle>
      </View>
      {pins.map((pin) => {
        const isSelected = pin.id === selectedPinId;
        return (
          <Touchable
            key={pin.id}
            aria-label={`Map pin: ${pin.name}`}
            onPress={() => onSelectPin(pin.id)}
            style={[styles.marker, projectPosition(pin), isSelected && styles.selectedMarker]}
          >
            <Circle
              size={isSelected ? PIN_SIZE : 22}
              color={isSelected ? 'accent' : 'surface'}
              style={styles.pin}
            >
              <Icon
                name="tennisball"
                size={isSelected ? 18 : 12}
                color={isSelected ? 'onAccent' : 'accent'}
              />
            </Circle>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.raisedSurface },
    gridLine: { position: 'absolute', backgroundColor: colors.border },
    marker: {
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'center',
      width: PIN_SIZE,
      height: PIN_SIZE,
      margin: -PIN_SIZE / 2,
    },
    selectedMarker: { zIndex: 1 },
    pin: { borderWidth: 1, borderColor: colors.accent },
  });
