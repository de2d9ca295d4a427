export const MATE_GROUPS = ['partners', 'opponents'] as const;
export type MateGroup = (typeof MATE_GROUPS)[number];

export const MATE_GROUP_LABELS: Record<MateGroup, string> = {
  partners: 'Partners',
  opponents: 'Opponents',
};
