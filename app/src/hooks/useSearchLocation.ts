import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Coordinates, PostalLocation } from '@tanteo/contract';
import { minutesToMilliseconds } from 'date-fns';
import { useState } from 'react';

import { roundPosition } from '../domain/booking/clubSearch';
import type { PositionFailure } from '../domain/booking/types';
import { useServices } from '../services/ServicesContext';
import { useClubCache } from '../stores/clubs';

const POSITION_STALE_TIME_MS = minutesToMilliseconds(5);

export type SearchLocation = {
  /** `undefined` while the position is being read, and `null` when a postal code is needed. */
  value: Coordinates | PostalLocation | null | undefined;
  postalLocation: PostalLocation | null;
  setPostalLocation: (postalLocation: PostalLocation) => void;
  /** Asks for permission if necessary. Resolves to `null` on success. */
  switchToPosition: () => Promise<PositionFailure | null>;
};

/** Where clubs are searched from: the remembered postal code, else the phone's position. */
export function useSearchLocation(): SearchLocation {
  const { location } = useServices();
  const [postalLocation, setPostalLocation] = useState(useClubCache()?.postalLocation ?? null);
  const positionQuery = useQuery({
    queryKey: ['position'],
    queryFn: async () => {
      const position = await location.getPosition();
      return position && roundPosition(position);
    },
    enabled: postalLocation === null,
    subscribed: useIsFocused(),
    staleTime: ({ state }) => (state.data ? POSITION_STALE_TIME_MS : 0),
  });

  async function switchToPosition(): Promise<PositionFailure | null> {
    if ((await location.requestPermission()) !== 'granted') return 'denied';
    const { data: position } = await positionQuery.refetch();
    if (!position) return 'unavailable';
    setPostalLocation(null);
    return null;
  }

  return {
    value: postalLocation ?? positionQuery.data,
    postalLocation,
    setPostalLocation,
    switchToPosition,
  };
}
