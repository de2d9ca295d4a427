import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../theme/tokens';

const STEP_COUNT = 3;

type StepLayoutProps = {
  /** From 1 to `STEP_COUNT`. The welcome is not counted. */
  stepNumber: number;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
};

export function StepLayout({
  stepNumber,
  title,
  message,
  footer,
  children,
}: StepLayoutProps): ReactNode {
  return (
    <Screen header={<ScreenHeader title={`Step ${stepNumber} of ${STEP_COUNT}`} />} footer={footer}>
      <Row gap={spacing.xs}>
        {range(STEP_COUNT).map((index) => (
          <Column key={index} fill>
            <ProgressBar ratio={index < stepNumber ? 1 : 0} />
          </Column>
        ))}
      </Row>
      <Column gap={spacing.xs} style={styles.introduction}>
        <AppText role="heading" variant="largeTitle">
          {title}
        </AppText>
        <AppText color="secondaryText">{message}</AppText>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginVertical: spacing.sm },
});
