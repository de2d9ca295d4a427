import type { ReactNode } from 'react';

import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';

type IconCircleProps = {
  name: IconName;
  size?: number;
  color?: 'accent' | 'opponent' | 'danger' | 'gold';
};

export function IconCircle({ name, size = 36, color = 'accent' }: IconCircleProps): ReactNode {
  return (
    <Circle size={size} color={`${color}Tint`}>
      <Icon name={name} size={size / 2} color={color} />
    </Circle>
  );
}
