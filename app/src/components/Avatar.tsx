import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Circle } from './Circle';

type AvatarProps = { name: string; size?: number; isHighlighted?: boolean };

export function Avatar({ name, size = 40, isHighlighted = false }: AvatarProps): ReactNode {
  // Destructuring iterates by code point, so a name that starts with an emoji stays whole.
  const [initial] = name;

  return (
    <Circle size={size} color={isHighlighted ? 'accent' : 'raisedSurface'} aria-hidden>
      <AppText
        variant="headline"
        color={isHighlighted ? 'onAccent' : 'text'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42 }}
      >
        {initial?.toUpperCase()}
      </AppText>
    </Circle>
  );
}
