import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BrandMark } from '../../../components/BrandMark';
import { Column, Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { GUTTER, spacing } from '../../../theme/tokens';

type SignInLayoutProps = { title: string; message: string; footer: ReactNode; children: ReactNode };

/** The introduction is short, so that the field stays above the keyboard on a small phone. */
export function SignInLayout({ title, message, footer, children }: SignInLayoutProps): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Sign In" />} footer={footer}>
      <Column style={styles.introduction}>
        <Row gap={GUTTER}>
          <BrandMark size={32} />
          <AppText role="heading" variant="largeTitle">
            {title}
          </AppText>
        </Row>
        <AppText color="secondaryText">{message}</AppText>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginVertical: spacing.sm },
});
