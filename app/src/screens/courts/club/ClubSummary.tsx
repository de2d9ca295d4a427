import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { useDistanceFormat } from '../../../hooks/useDistanceFormat';

type ClubSummaryProps = { title: string; subtitle: string; distanceKm: number | undefined };

export function ClubSummary({ title, subtitle, distanceKm }: ClubSummaryProps): ReactNode {
  const formatDistance = useDistanceFormat();

  return (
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
  );
}
