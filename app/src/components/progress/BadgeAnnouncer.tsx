import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { useBadgeAnnouncement } from '../../hooks/useBadgeAnnouncement';
import { useIsAnySheetOpen } from '../../hooks/useOpenSheets';
import { useServices } from '../../services/ServicesContext';
import { startAwardingBadges } from '../../stores/badges';
import { useRecords, useStores } from '../../stores/StoresContext';
import { Button } from '../Button';
import { Card } from '../Card';
import { Sheet } from '../Sheet';
import { BadgeHero } from './BadgeHero';
import { NewBadgeRow } from './NewBadgeRow';

/** Lets the screen or sheet that earned the badge close first: iOS freezes on overlapping Modals. */
const SHEET_DELAY_MS = 500;

/** Awards badges, and announces those that Match Summary did not once the tabs are focused. */
export function BadgeAnnouncer(): ReactNode {
  const stores = useStores();
  const areTabsFocused = useIsFocused();
  const isAnySheetOpen = useIsAnySheetOpen();
  const hasUnannouncedBadge = useRecords('badge').some((badge) => !badge.isAnnounced);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => startAwardingBadges(stores), [stores]);

  useEffect(() => {
    if (!areTabsFocused || isAnySheetOpen || !hasUnannouncedBadge) return;
    const timeout = setTimeout(() => setIsSheetOpen(true), SHEET_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [areTabsFocused, isAnySheetOpen, hasUnannouncedBadge]);

  return isSheetOpen && <UnlockSheet onClose={() => setIsSheetOpen(false)} />;
}

function UnlockSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { haptics } = useServices();
  const [firstCode, ...otherCodes] = useBadgeAnnouncement();

  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  return (
    <Sheet
      title={otherCodes.length > 0 ? 'Badges Unlocked' : 'Badge Unlocked'}
      onClose={onClose}
      footer={<Button label="Continue" onPress={onClose} />}
    >
      {firstCode && <BadgeHero code={firstCode} isEarned />}
      {otherCodes.map((code) => (
        <Card key={code}>
          <NewBadgeRow code={code} />
        </Card>
      ))}
    </Sheet>
  );
}
