import type { ReactNode } from 'react';

import type { PositionFailure } from '../../domain/booking/types';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../Banner';

type PositionFailureBannerProps = {
  failure: PositionFailure;
  /** Ends the message with what can be done instead, such as `enter a postal code`. */
  alternative: string;
};

export function PositionFailureBanner({
  failure,
  alternative,
}: PositionFailureBannerProps): ReactNode {
  const { system } = useServices();

  return failure === 'denied' ? (
    <Banner
      message={`Location is off for Tanteo. Allow it in Settings, or ${alternative}.`}
      action={{ label: 'Settings', onPress: system.openAppSettings }}
    />
  ) : (
    <Banner
      message={`Your location was not found. Turn on location services, or ${alternative}.`}
    />
  );
}
