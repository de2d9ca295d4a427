import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Leading content other than an icon, such as an avatar. */
  leading?: ReactNode;
  /** Trailing secondary text. */
  value?: string;
  /** Trailing content. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <Row gap={GUTTER} style={styles.row}>
      {icon && <IconCircle name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      {leading}
      <Column fill gap={0}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </Column>
      {value !== undefined && (
        <AppText color="secondaryText" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </Row>
  );

  if (!onPress) return content;
  return (
    <Touchable aria-label={[title, subtitle, value].filter(Boolean).join(', ')} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: spacing.sm + 2 },
  value: { maxWidth: '55%' },
});
