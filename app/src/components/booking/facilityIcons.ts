import type { Facilities } from '@tanteo/contract';

import type { IconName } from '../Icon';

export const FACILITY_ICONS: Record<keyof Facilities, IconName> = {
  parking: 'car-outline',
  showers: 'water-outline',
  shop: 'bag-outline',
  lighting: 'bulb-outline',
};
