import type { ManagedClub } from '@tanteo/contract';
import type { ReactNode } from 'react';

import { TipCard } from '../../../components/TipCard';
import { listCourtsWithoutHours } from '../../../domain/manager/templateGroups';
import { formatQuantity } from '../../../format/numbers';
import { useTabNavigation } from '../../../navigation/types';

export function MissingHoursTip({ club }: { club: ManagedClub }): ReactNode {
  const navigation = useTabNavigation();
  const courtCount = listCourtsWithoutHours(club.slotTemplates, club.courts).length;
  if (courtCount === 0) return null;

  return (
    <TipCard
      icon="time-outline"
      title={`Set hours for ${formatQuantity(courtCount, 'court')}`}
      message="Players can book a court once it has hours."
      onPress={() => navigation.navigate('TemplateEditor')}
    />
  );
}
