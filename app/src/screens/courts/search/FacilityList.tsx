import { FACILITY_NAMES, type Facilities } from '@tanteo/contract';
import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { FACILITY_ICONS } from '../../../components/booking/facilityIcons';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { FACILITY_LABELS } from '../../../format/bookingLabels';
import { GUTTER, spacing } from '../../../theme/tokens';

export function FacilityList({ facilities }: { facilities: Facilities }): ReactNode {
  const facilityNames = FACILITY_NAMES.filter((name) => facilities[name]);
  if (facilityNames.length === 0) return null;

  return (
    <Row wrap gap={GUTTER} style={{ rowGap: spacing.xs }}>
      {facilityNames.map((name) => (
        <Row key={name} gap={spacing.xs}>
          <Icon name={FACILITY_ICONS[name]} size={14} color="accent" />
          <AppText variant="caption">{FACILITY_LABELS[name]}</AppText>
        </Row>
      ))}
    </Row>
  );
}
