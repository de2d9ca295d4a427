import type { ReactNode } from 'react';

import type { BadgeCode } from '../../domain/progress/types';
import { BADGE_LABELS } from '../../format/badgeLabels';
import { AppText } from '../AppText';
import { Circle } from '../Circle';
import { Column } from '../Layout';
import { Medal } from './Medal';

type BadgeHeroProps = { code: BadgeCode; isEarned: boolean };

/** A large medal with its name, and what it was or will be earned for. */
export function BadgeHero({ code, isEarned }: BadgeHeroProps): ReactNode {
  const { name, goal, achievement } = BADGE_LABELS[code];

  return (
    <Column align="center" accessible>
      <Circle size={152} color={isEarned ? 'goldTint' : 'surface'}>
        <Medal code={code} size={116} isEarned={isEarned} />
      </Circle>
      <AppText variant="title" align="center">
        {name}
      </AppText>
      <AppText color="secondaryText" align="center">
        {isEarned ? achievement : goal}
      </AppText>
    </Column>
  );
}
