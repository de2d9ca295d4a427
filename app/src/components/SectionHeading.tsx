import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { Row } from './Layout';

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Row style={styles.heading}>
      <Divider style={styles.rule} />
      <AppText role="heading" variant="overline" color="secondaryText" align="center">
        {title}
      </AppText>
      <Divider style={styles.rule} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  rule: { flex: 1 },
});
