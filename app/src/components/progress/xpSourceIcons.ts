import type { XpEvent } from '../../domain/progress/xp';
import type { IconName } from '../Icon';

export const XP_SOURCE_ICONS: Record<XpEvent['source'], IconName> = {
  match: 'tennisball',
  training: 'barbell',
  recovery: 'leaf',
  journal: 'book',
};
