import type { ReactNode } from 'react';

import type { BadgeCode } from '../../domain/progress/types';
import { BADGE_LABELS } from '../../format/badgeLabels';
import { GUTTER } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';
import { Medal } from './Medal';

export function NewBadgeRow({ code }: { code: BadgeCode }): ReactNode {
  const { name, achievement } = BADGE_LABELS[code];

  return (
    <Row gap={GUTTER} accessible>
      <Medal code={code} size={56} />
      <Column fill gap={0}>
        <AppText variant="overline" color="gold">
          New Badge
        </AppText>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {achievement}
        </AppText>
      </Column>
    </Row>
  );
}
