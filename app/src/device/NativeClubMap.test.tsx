import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeClubMap } from './NativeClubMap';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const ORIGIN = { lat: 40, lon: -4 };
const CLUB_NORTE = { id: 'norte', name: 'Club Norte', lat: 41, lon: -2 };

test('frames the origin and the pins', () => {
  render(<NativeClubMap origin={ORIGIN} pins={[CLUB_NORTE]} selectedPinId={null} />);

  expect(screen.root.props.initialRegion).toEqual({
    latitude: 40.5,
    latitudeDelta: 1.6,
    longitude: -3,
    longitudeDelta: 3.2,
  });
});

test('keeps the region valid when the nearest club is across the world', () => {
  render(
    <NativeClubMap origin={{ lat: -37, lon: 175 }} pins={[CLUB_NORTE]} selectedPinId={null} />,
  );

  expect(screen.root.props.initialRegion).toMatchObject({ latitudeDelta: 64, longitudeDelta: 64 });
});

test('leaves a club in another city out of the frame', () => {
  const nearbyClub = { id: 'sur', name: 'Club Sur', lat: 39.75, lon: -4 };
  render(<NativeClubMap origin={ORIGIN} pins={[nearbyClub, CLUB_NORTE]} selectedPinId={null} />);

  expect(screen.root.props.initialRegion).toMatchObject({ latitude: 39.875, latitudeDelta: 0.4 });
});

test('selects the club of a pressed pin', () => {
  const onSelectPin = jest.fn();
  render(<NativeClubMap origin={ORIGIN} pins={[CLUB_NORTE]} onSelectPin={onSelectPin} />);

  fireEvent.press(screen.getByLabelText('Club Norte'));

  expect(onSelectPin).toHaveBeenCalledWith('norte');
});
