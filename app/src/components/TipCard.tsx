import type { ReactNode } from 'react';

import { GUTTER } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

type TipCardProps = { title: string; message: string; icon?: IconName; onPress?: () => void };

/** An insight, a tip or a drill. */
export function TipCard({
  title,
  message,
  icon = 'bulb-outline',
  onPress,
}: TipCardProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <Row gap={GUTTER}>
        <Icon name={icon} size={24} color="accent" />
        <Column fill gap={2}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {message}
          </AppText>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} color="secondaryText" />}
      </Row>
    </Card>
  );
}
