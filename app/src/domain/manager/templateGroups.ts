import {
  areTemplatesOverlapping,
  openingHoursSchema,
  type Court,
  type SlotTemplate,
} from '@tanteo/contract';
import { differenceBy, isEqual, sortBy, unionBy } from 'es-toolkit';
import { z } from 'zod';

import { WEEKDAYS } from '../calendar/localDate';

/** One set of hours on every combination of `courtIds` and `weekdays`. */
export const templateGroupSchema = openingHoursSchema.safeExtend({
  courtIds: z.array(z.string()).min(1, 'Choose at least one court'),
  weekdays: z.array(z.number()).min(1, 'Choose at least one day'),
});
export type TemplateGroup = z.infer<typeof templateGroupSchema>;

export type OpeningHours = z.infer<typeof openingHoursSchema>;

const DEFAULT_HOURS: OpeningHours = { open: '09:00', close: '22:30', lengthMin: 90 };

export function getHoursKey({ open, close, lengthMin }: OpeningHours): string {
  return `${open} ${close} ${lengthMin}`;
}

function getTemplateKey(template: SlotTemplate): string {
  return `${template.courtId} ${template.weekday} ${getHoursKey(template)}`;
}

export function expandGroup({ courtIds, weekdays, ...hours }: TemplateGroup): SlotTemplate[] {
  return courtIds.flatMap((courtId) => weekdays.map((weekday) => ({ courtId, weekday, ...hours })));
}

function groupCourtTemplates(templates: SlotTemplate[], courtId: string): TemplateGroup[] {
  const courtTemplates = sortBy(
    templates.filter((template) => template.courtId === courtId),
    [({ weekday }) => WEEKDAYS.indexOf(weekday)],
  );
  const groupsByHours = new Map<string, TemplateGroup>();
  for (const { courtId, weekday, ...hours } of courtTemplates) {
    const hoursKey = getHoursKey(hours);
    const weekdays = [...(groupsByHours.get(hoursKey)?.weekdays ?? []), weekday];
    groupsByHours.set(hoursKey, { ...hours, courtIds: [courtId], weekdays });
  }
  return [...groupsByHours.values()];
}

/** Merges courts that have the same hours on the same weekdays. Earliest in the week first. */
export function groupTemplates(templates: SlotTemplate[], courts: Court[]): TemplateGroup[] {
  const groups: TemplateGroup[] = [];
  for (const courtGroup of courts.flatMap(({ id }) => groupCourtTemplates(templates, id))) {
    const matchingGroup = groups.find(
      (group) =>
        getHoursKey(group) === getHoursKey(courtGroup) &&
        isEqual(group.weekdays, courtGroup.weekdays),
    );
    if (matchingGroup) matchingGroup.courtIds.push(...courtGroup.courtIds);
    else groups.push(courtGroup);
  }
  return sortBy(groups, [
    ({ weekdays }) => WEEKDAYS.findIndex((weekday) => weekdays.includes(weekday)),
    'open',
  ]);
}

export function excludeTemplates(
  templates: SlotTemplate[],
  excludedTemplates: SlotTemplate[],
): SlotTemplate[] {
  return differenceBy(templates, excludedTemplates, getTemplateKey);
}

/** Idempotent, so that a save whose response was lost can be repeated. */
export function applyGroup(
  templates: SlotTemplate[],
  group: TemplateGroup,
  replacedTemplates: SlotTemplate[],
): SlotTemplate[] {
  const keptTemplates = excludeTemplates(templates, replacedTemplates);
  return unionBy(keptTemplates, expandGroup(group), getTemplateKey);
}

export function findOverlappingTemplates(
  templates: SlotTemplate[],
  group: TemplateGroup,
): SlotTemplate[] {
  const newTemplates = expandGroup(group);
  return templates.filter((template) =>
    newTemplates.some((other) => areTemplatesOverlapping(template, other)),
  );
}

export function listCourtsWithoutHours(templates: SlotTemplate[], courts: Court[]): Court[] {
  return courts.filter(({ id }) => !templates.some(({ courtId }) => courtId === id));
}

/** The editor's initial values: the whole week, on the courts that have no hours yet. */
export function createDefaultGroup(templates: SlotTemplate[], courts: Court[]): TemplateGroup {
  const courtIds = listCourtsWithoutHours(templates, courts).map(({ id }) => id);
  return { ...DEFAULT_HOURS, courtIds, weekdays: WEEKDAYS };
}
