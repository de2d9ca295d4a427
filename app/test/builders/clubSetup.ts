import type { Court } from '@tanteo/contract';

import type { TemplateGroup } from '../../src/domain/manager/templateGroups';

/** Each court's id is its name. */
export function buildCourts(...names: string[]): Court[] {
  return names.map((name) => ({ id: name, name, indoor: true }));
}

/** Builds Monday's hours for Court 1: 90-minute slots from 09:00 to 22:30. */
export function buildTemplateGroup(overrides: Partial<TemplateGroup> = {}): TemplateGroup {
  return {
    courtIds: ['Court 1'],
    weekdays: [1],
    open: '09:00',
    close: '22:30',
    lengthMin: 90,
    ...overrides,
  };
}
