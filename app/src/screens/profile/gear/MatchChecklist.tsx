import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { Column, Row } from '../../../components/Layout';
import { Ring } from '../../../components/Ring';
import { RowGroup } from '../../../components/RowGroup';
import { SelectionRow } from '../../../components/SelectionRow';
import type { Match } from '../../../domain/matches/types';
import { toggleChecklistItem, useMatchChecklist } from '../../../stores/checklist';
import { useStores } from '../../../stores/StoresContext';
import { spacing } from '../../../theme/tokens';
import { EmptyChecklist } from './EmptyChecklist';
import { useMatchLabel } from './useMatchLabel';

type MatchChecklistProps = { match: Match; onChangeMatch?: () => void };

export function MatchChecklist({ match, onChangeMatch }: MatchChecklistProps): ReactNode {
  const stores = useStores();
  const { title, subtitle } = useMatchLabel(match);
  const { items, checkedItemIds } = useMatchChecklist(match.id);
  const checkedCount = checkedItemIds.length;
  const uncheckedCount = items.length - checkedCount;

  if (items.length === 0) return <EmptyChecklist />;
  return (
    <>
      <Card>
        <CardHeader title="Packing For">
          {onChangeMatch && <Button variant="link" label="Change Match" onPress={onChangeMatch} />}
        </CardHeader>
        <Row gap={spacing.md}>
          <Ring
            size={80}
            ratio={checkedCount / items.length}
            text={`${checkedCount}/${items.length}`}
            accessibilityLabel={`${checkedCount} of ${items.length} ticked`}
          />
          <Column fill gap={2}>
            <AppText variant="headline">{title}</AppText>
            <AppText color="secondaryText">{subtitle}</AppText>
            <AppText variant="captionStrong" color={uncheckedCount === 0 ? 'accent' : 'text'}>
              {uncheckedCount === 0 ? 'All packed' : `${uncheckedCount} left to pack`}
            </AppText>
          </Column>
        </Row>
      </Card>
      <RowGroup>
        {items.map(({ id, label }) => (
          <SelectionRow
            key={id}
            role="checkbox"
            title={label}
            isSelected={checkedItemIds.includes(id)}
            onPress={() => toggleChecklistItem(stores, match.id, id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
