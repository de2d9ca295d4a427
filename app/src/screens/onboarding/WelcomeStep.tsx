import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { BlockingProgress } from '../../components/backup/BlockingProgress';
import { useBackupImport } from '../../components/backup/useBackupImport';
import { Banner } from '../../components/Banner';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { spacing } from '../../theme/tokens';
import { CourtIllustration } from './CourtIllustration';

export function WelcomeStep({ onContinue }: { onContinue: () => void }): ReactNode {
  const { importBackup, isWriting, errorMessage } = useBackupImport();

  return (
    <Screen
      footer={
        <>
          {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
          <Button label="Get Started" onPress={onContinue} />
          <Button variant="link" label="Import Backup" onPress={importBackup} />
        </>
      }
    >
      <Column justify="space-evenly" gap={spacing.md} style={styles.content}>
        <Row justify="center">
          <BrandMark size={32} />
          <AppText variant="title">Tanteo</AppText>
        </Row>
        <CourtIllustration />
        <AppText role="heading" variant="largeTitle" align="center">
          {'Know Your Padel,\nPoint by Point'}
        </AppText>
        <Column gap={0} style={styles.features}>
          <ListRow
            icon="tennisball"
            title="Score as You Play"
            subtitle="One tap a point, or just the result"
          />
          <ListRow
            icon="stats-chart"
            title="See What Wins You Matches"
            subtitle="Win rate, accuracy and shot patterns"
          />
          <ListRow
            icon="location"
            title="Book Your Next Court"
            subtitle="Compare clubs and their free times"
          />
        </Column>
      </Column>
      {isWriting && <BlockingProgress title="Importing Backup" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.sm },
  features: { alignSelf: 'center', width: '100%', maxWidth: 288 },
});
