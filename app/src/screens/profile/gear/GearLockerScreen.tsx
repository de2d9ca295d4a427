import { useState, type ReactNode } from 'react';

import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TopTabs } from '../../../components/TopTabs';
import type { TabScreenProps } from '../../../navigation/types';
import { useRecords } from '../../../stores/StoresContext';
import { ChecklistTab } from './ChecklistTab';
import { GearTab } from './GearTab';

const TAB_OPTIONS = [
  { value: 'gear', label: 'Gear' },
  { value: 'checklist', label: 'Checklist' },
] as const;

type LockerTab = (typeof TAB_OPTIONS)[number]['value'];

export function GearLockerScreen({ navigation, route }: TabScreenProps<'GearLocker'>): ReactNode {
  const matchId = route.params?.checklistMatchId;
  const [tab, setTab] = useState<LockerTab>(matchId ? 'checklist' : 'gear');
  const gearItems = useRecords('gearItem');
  const handleAdd = (): void => navigation.navigate('GearEditor');

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title="Gear Locker">
          {tab === 'gear' && gearItems.length > 0 && (
            <IconButton icon="add" label="Add Gear" color="accent" onPress={handleAdd} />
          )}
        </ScreenHeader>
      }
    >
      <TopTabs label="Gear Locker sections" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {tab === 'gear' ? (
        <GearTab items={gearItems} onAdd={handleAdd} />
      ) : (
        <ChecklistTab
          matchId={matchId}
          onSelectMatch={(checklistMatchId) => navigation.setParams({ checklistMatchId })}
        />
      )}
    </Screen>
  );
}
