import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import type { ClubMapProps, Position } from '../services/types';
import { useTheme } from '../theme/ThemeContext';
import { MOTION_DURATION_MS } from '../theme/tokens';

/** The list runs to clubs in other cities, so only the nearest set the zoom. */
const FRAMED_PIN_COUNT = 5;
const FRAME_MARGIN_FACTOR = 1.6;
const MIN_SPAN_DEGREES = 0.02;
const MAX_SPAN_DEGREES = 90;

function getFrameAxis(values: number[]): { center: number; span: number } {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(MIN_SPAN_DEGREES, (maximum - minimum) * FRAME_MARGIN_FACTOR);
  return { center: (minimum + maximum) / 2, span: Math.min(span, MAX_SPAN_DEGREES) };
}

function getFramingRegion(positions: Position[]): Region {
  const latitudeAxis = getFrameAxis(positions.map(({ lat }) => lat));
  const longitudeAxis = getFrameAxis(positions.map(({ lon }) => lon));
  return {
    latitude: latitudeAxis.center,
    latitudeDelta: latitudeAxis.span,
    longitude: longitudeAxis.center,
    longitudeDelta: longitudeAxis.span,
  };
}

export function NativeClubMap({
  origin,
  pins,
  selectedPinId,
  onSelectPin,
}: ClubMapProps): ReactNode {
  const { colors, scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const { lat: latitude, lon: longitude } = pins.find((pin) => pin.id === selectedPinId) ?? {};

  useEffect(() => {
    if (latitude === undefined || longitude === undefined) return;
    mapRef.current?.animateCamera(
      { center: { latitude, longitude } },
      { duration: MOTION_DURATION_MS },
    );
  }, [latitude, longitude]);

  return (
    <MapView
      // The initial region, and on Android the colour scheme, apply only when the map is created.
      key={`${origin.lat},${origin.lon},${pins[0]?.id},${scheme}`}
      ref={mapRef}
      initialRegion={getFramingRegion([origin, ...pins.slice(0, FRAMED_PIN_COUNT)])}
      userInterfaceStyle={scheme}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      {pins.map((pin) => {
        const pinColor = pin.id === selectedPinId ? colors.opponent : colors.accent;
        return (
          <Marker
            // Android does not repaint a marker whose `pinColor` changes.
            key={`${pin.id},${pinColor}`}
            accessibilityLabel={pin.name}
            coordinate={{ latitude: pin.lat, longitude: pin.lon }}
            pinColor={pinColor}
            onPress={() => onSelectPin(pin.id)}
          />
        );
      })}
    </MapView>
  );
}
