import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, MIN_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { InfoButton } from './InfoButton';
import { Row } from './Layout';

type CardHeaderProps = {
  title: string;
  /** One sentence, shown behind an info button. */
  explanation?: string;
  /** Trailing text or a link button. */
  children?: ReactNode;
};

export function CardHeader({ title, explanation, children }: CardHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <AppText role="heading" variant="overline" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      {children}
      {explanation !== undefined && (
        <InfoButton title={title} explanation={explanation} style={styles.infoButton} />
      )}
    </Row>
  );
}

// Negative margins let full-size touch targets overlap the card's padding.
const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, marginVertical: -GUTTER },
  title: { flex: 1, paddingVertical: GUTTER },
  infoButton: { marginRight: -GUTTER, marginLeft: -GUTTER },
});
