import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { VirtualList } from '../../../components/ScrollArea';
import { SectionHeading } from '../../../components/SectionHeading';
import { sortGearItems } from '../../../domain/gear/gearItems';
import type { GearItem } from '../../../domain/gear/types';
import { GEAR_CATEGORY_HEADINGS } from '../../../format/gearLabels';
import { useToday } from '../../../hooks/useClock';
import { useTabNavigation } from '../../../navigation/types';
import { GUTTER } from '../../../theme/tokens';
import { GearCard } from './GearCard';

type GearTabProps = { items: readonly GearItem[]; onAdd: () => void };

export function GearTab({ items, onAdd }: GearTabProps): ReactNode {
  const navigation = useTabNavigation();
  const today = useToday();
  const sortedItems = sortGearItems(items);

  return (
    <VirtualList
      data={sortedItems}
      ListEmptyComponent={
        <EmptyState
          icon="bag-handle-outline"
          title="Your Locker Is Empty"
          message="Add your rackets, shoes and the rest of your kit, and see how long each has lasted."
          action={{ label: 'Add Gear', onPress: onAdd }}
        />
      }
      renderItem={({ item, index }) => (
        <Column gap={GUTTER}>
          {item.category !== sortedItems[index - 1]?.category && (
            <SectionHeading title={GEAR_CATEGORY_HEADINGS[item.category]} />
          )}
          <GearCard
            item={item}
            today={today}
            onPress={() => navigation.navigate('GearEditor', { itemId: item.id })}
          />
        </Column>
      )}
    />
  );
}
