import type { ManagedClub } from '@tanteo/contract';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollArea } from '../../../components/ScrollArea';
import { TopTabs } from '../../../components/TopTabs';
import type { RecoveringQuery } from '../../../hooks/useRecoveringQuery';
import { useTabNavigation } from '../../../navigation/types';
import { BookingsTab } from './bookings/BookingsTab';
import { ClubProfileTab } from './club/ClubProfileTab';
import { useClubProfileForm } from './club/useClubProfileForm';
import { CONSOLE_TABS, type ConsoleTab } from './consoleTabs';
import { AddCourtButton } from './courts/AddCourtButton';
import { CourtsTab } from './courts/CourtsTab';
import { HoursTab } from './hours/HoursTab';
import { ManagedClubGate } from './ManagedClubGate';
import { StaleDataBanner } from './StaleDataBanner';

const TITLE = 'Club Manager Console';

export function ManagerConsoleScreen(): ReactNode {
  return (
    <ManagedClubGate title={TITLE}>
      {(club, clubQuery) => <ManagerConsole club={club} clubQuery={clubQuery} />}
    </ManagedClubGate>
  );
}

type ManagerConsoleProps = { club: ManagedClub; clubQuery: RecoveringQuery<ManagedClub> };

function ManagerConsole({ club, clubQuery }: ManagerConsoleProps): ReactNode {
  const navigation = useTabNavigation();
  const [tab, setTab] = useState<ConsoleTab>('bookings');
  // The form's state is held above the tabs, so that a change of tab does not discard it.
  const { form, hasChanges, saveError, saveProfile } = useClubProfileForm(club);

  const footers: Record<ConsoleTab, ReactNode> = {
    bookings: null,
    courts: <AddCourtButton courts={club.courts} />,
    hours: club.courts.length > 0 && (
      <Button icon="add" label="Add Hours" onPress={() => navigation.navigate('TemplateEditor')} />
    ),
    club: (
      <SubmitButton
        label="Save Profile"
        error={saveError}
        isDisabled={!hasChanges}
        onPress={saveProfile}
      />
    ),
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title={TITLE} />
          <TopTabs label="Console section" options={CONSOLE_TABS} value={tab} onChange={setTab} />
        </>
      }
      footer={footers[tab]}
    >
      {tab === 'bookings' ? (
        <BookingsTab club={club} onOpenTab={setTab} />
      ) : (
        <ScrollArea key={tab}>
          <StaleDataBanner query={clubQuery} />
          {tab === 'courts' && <CourtsTab club={club} />}
          {tab === 'hours' && <HoursTab club={club} onOpenCourts={() => setTab('courts')} />}
          {tab === 'club' && <ClubProfileTab form={form} />}
        </ScrollArea>
      )}
    </Screen>
  );
}
