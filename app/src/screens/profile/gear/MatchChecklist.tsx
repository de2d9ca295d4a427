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
import { formatPercent } from '../../../format/numbers';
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
  const ratio = checkedCount / items.length;
  const countText = `${checkedCount} of ${items.length} ticked`;
  const isComplete = checkedCount === items.length;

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
            ratio={ratio}
            text={formatPercent(ratio)}
            accessibilityLabel={countText}
          />
          <Column fill gap={2}>
            <AppText variant="headline" numberOfLines={3}>
              {title}
            </AppText>
            <AppText color="secondaryText">{subtitle}</AppText>
            <AppText variant="captionStrong" color={isComplete ? 'accent' : 'text'}>
              {isComplete ? 'All packed' : countText}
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
