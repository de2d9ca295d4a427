import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { usePressGuard, type PressHandler } from '../hooks/usePressGuard';
import type { ColorName } from '../theme/colors';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  size = 24,
  color,
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const { handlePress, isPending } = usePressGuard(onPress);

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isPending}
      onPress={handlePress}
      style={[styles.target, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
