import { FACILITY_NAMES, type Facilities } from '@tanteo/contract';
import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { FACILITY_ICONS } from '../../../components/booking/facilityIcons';
import { Column, Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { FACILITY_LABELS } from '../../../format/bookingLabels';
import { useDistanceFormat } from '../../../hooks/useDistanceFormat';
import { spacing } from '../../../theme/tokens';

type ClubSummaryProps = {
  title: string;
  subtitle: string;
  distanceKm: number | undefined;
  facilities: Facilities;
};

export function ClubSummary({
  title,
  subtitle,
  distanceKm,
  facilities,
}: ClubSummaryProps): ReactNode {
  const formatDistance = useDistanceFormat();
  const facilityNames = FACILITY_NAMES.filter((name) => facilities[name]);

  return (
    <Column>
      <Column gap={2}>
        <Row align="baseline">
          <AppText variant="headline" style={{ flex: 1 }}>
            {title}
          </AppText>
          {distanceKm !== undefined && (
            <AppText variant="bodyStrong" color="accent">
              {formatDistance(distanceKm)}
            </AppText>
          )}
        </Row>
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      </Column>
      {facilityNames.length > 0 && (
        <Row wrap gap={spacing.xs}>
          {facilityNames.map((name) => (
            <Pill key={name} icon={FACILITY_ICONS[name]} label={FACILITY_LABELS[name]} />
          ))}
        </Row>
      )}
    </Column>
  );
}
