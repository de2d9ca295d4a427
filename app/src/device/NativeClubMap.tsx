import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import { getMapFrame, listFramedClubs } from '../domain/booking/mapFrame';
import type { ClubMapProps, Position } from '../services/types';
import { useTheme } from '../theme/ThemeContext';
import { MOTION_DURATION_MS } from '../theme/tokens';

const FRAME_MARGIN_FACTOR = 1.6;

function getFramingRegion(origin: Position, pins: readonly Position[]): Region {
  const { lat, lon } = getMapFrame([origin, ...listFramedClubs(origin, pins)]);
  return {
    latitude: lat.center,
    latitudeDelta: lat.span * FRAME_MARGIN_FACTOR,
    longitude: lon.center,
    longitudeDelta: lon.span * FRAME_MARGIN_FACTOR,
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
      initialRegion={getFramingRegion(origin, pins)}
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
