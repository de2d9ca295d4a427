import { FACILITY_NAMES, type Facilities } from '@tanteo/contract';
import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { FACILITY_ICONS } from '../../../components/booking/facilityIcons';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { FACILITY_LABELS } from '../../../format/bookingLabels';
import { spacing } from '../../../theme/tokens';

type FacilityListProps = { facilities: Facilities; isCompact?: boolean };

export function FacilityList({ facilities, isCompact = false }: FacilityListProps): ReactNode {
  const facilityNames = FACILITY_NAMES.filter((name) => facilities[name]);
  const FacilityLabel = isCompact ? IconLabel : Pill;
  if (facilityNames.length === 0) return null;

  return (
    <Row wrap gap={spacing.xs}>
      {facilityNames.map((name) => (
        <FacilityLabel key={name} icon={FACILITY_ICONS[name]} label={FACILITY_LABELS[name]} />
      ))}
    </Row>
  );
}

function IconLabel({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <Row gap={spacing.xs} style={{ marginRight: spacing.sm }}>
      <Icon name={icon} size={14} color="accent" />
      <AppText variant="caption">{label}</AppText>
    </Row>
  );
}
