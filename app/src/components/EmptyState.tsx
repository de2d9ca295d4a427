import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  /** The next step. */
  action?: ButtonAction;
  /** Use `secondary` on a screen that already has a primary button. */
  actionVariant?: 'primary' | 'secondary';
};

export function EmptyState({
  icon,
  title,
  message,
  action,
  actionVariant,
}: EmptyStateProps): ReactNode {
  return (
    <Column align="center" justify="center" gap={spacing.md} style={styles.container}>
      <IconCircle name={icon} size={72} />
      <Column style={styles.content}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} variant={actionVariant} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.md },
  content: { maxWidth: 300 },
  action: { minWidth: 200 },
});
