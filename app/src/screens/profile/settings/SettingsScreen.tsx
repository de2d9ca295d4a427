import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BrandMark } from '../../../components/BrandMark';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeading } from '../../../components/SectionHeading';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/tokens';
import { AppearanceCard } from './AppearanceCard';
import { BackupActions } from './BackupActions';
import { EraseAction } from './EraseAction';

export function SettingsScreen(): ReactNode {
  const { system } = useServices();

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <SectionHeading title="Appearance" />
      <AppearanceCard />
      <SectionHeading title="Backup" />
      <BackupActions />
      <SectionHeading title="Privacy" />
      <RowGroup>
        <ListRow
          icon="phone-portrait"
          title="Stays on This Phone"
          subtitle="Your profile, mates, matches, stats, journal, gear and reminders. Tanteo has no copy, so export a backup before you change phones."
        />
        <ListRow
          icon="cloud"
          title="Held by the Booking Server"
          subtitle="If you sign in, your email address and your bookings, which the booked club also sees. A club search sends your approximate location or a postal code, and neither is kept."
        />
      </RowGroup>
      <EraseAction />
      <Column align="center" style={styles.about}>
        <BrandMark size={32} />
        <AppText variant="caption" color="secondaryText">
          Tanteo · Version {system.appVersion}
        </AppText>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { paddingVertical: spacing.md },
});
