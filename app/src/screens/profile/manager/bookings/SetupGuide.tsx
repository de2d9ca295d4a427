import type { ManagedClub } from '@tanteo/contract';
import type { ReactNode } from 'react';

import { AppText } from '../../../../components/AppText';
import { Avatar } from '../../../../components/Avatar';
import { Card } from '../../../../components/Card';
import { IconCircle } from '../../../../components/IconCircle';
import { Column, Row } from '../../../../components/Layout';
import { ListRow } from '../../../../components/ListRow';
import { Ring } from '../../../../components/Ring';
import { RowGroup } from '../../../../components/RowGroup';
import { formatQuantity } from '../../../../format/numbers';
import { spacing } from '../../../../theme/tokens';
import type { ConsoleTab } from '../consoleTabs';

type SetupStep = { tab: ConsoleTab; title: string; subtitle: string; isDone: boolean };

function listSetupSteps({ city, courts, slotTemplates }: ManagedClub): SetupStep[] {
  const hasCourts = courts.length > 0;
  return [
    { tab: 'club', title: 'Club Profile', subtitle: `Listed in ${city}`, isDone: true },
    {
      tab: 'courts',
      title: 'Add Your Courts',
      subtitle: hasCourts
        ? `${formatQuantity(courts.length, 'court')} added`
        : 'Indoor and outdoor',
      isDone: hasCourts,
    },
    {
      tab: 'hours',
      title: 'Set Opening Hours',
      subtitle: 'One form covers the whole week',
      isDone: slotTemplates.length > 0,
    },
  ];
}

type SetupGuideProps = { club: ManagedClub; onOpenTab: (tab: ConsoleTab) => void };

/** The steps that remain before players can book. */
export function SetupGuide({ club, onOpenTab }: SetupGuideProps): ReactNode {
  const steps = listSetupSteps(club);
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <>
      <Card>
        <Row gap={spacing.md}>
          <Ring
            size={76}
            ratio={doneCount / steps.length}
            text={`${doneCount}/${steps.length}`}
            accessibilityLabel={`${doneCount} of ${steps.length} steps done`}
          />
          <Column fill gap={2}>
            <AppText role="heading" variant="headline">
              Set Up {club.name}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              Players can book as soon as it has courts and hours.
            </AppText>
          </Column>
        </Row>
      </Card>
      <RowGroup>
        {steps.map(({ tab, title, subtitle, isDone }, index) => (
          <ListRow
            key={tab}
            leading={
              isDone ? (
                <IconCircle name="checkmark" />
              ) : (
                <Avatar name={String(index + 1)} size={36} />
              )
            }
            title={title}
            subtitle={subtitle}
            onPress={() => onOpenTab(tab)}
          />
        ))}
      </RowGroup>
    </>
  );
}
