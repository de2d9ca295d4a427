import { z } from 'zod';

import { idSchema, localTimeSchema } from './fields';

export const SLOT_LENGTHS_MIN = [60, 90] as const;

const MAX_SLOT_TEMPLATE_COUNT = 1200;
const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

type MinuteRange = { startMinute: number; endMinute: number };

function parseMinuteOfDay(localTime: string): number {
  return Number(localTime.slice(0, 2)) * 60 + Number(localTime.slice(3));
}

/** Minutes from midnight of the opening day. `close` at or before `open` is on the next day. */
export function getOpeningRange({ open, close }: { open: string; close: string }): MinuteRange {
  const startMinute = parseMinuteOfDay(open);
  const closeMinute = parseMinuteOfDay(close);
  return {
    startMinute,
    endMinute: closeMinute > startMinute ? closeMinute : closeMinute + DAY_MINUTES,
  };
}

export const openingHoursSchema = z
  .object({ open: localTimeSchema, close: localTimeSchema, lengthMin: z.literal(SLOT_LENGTHS_MIN) })
  .superRefine((hours, context) => {
    const { startMinute, endMinute } = getOpeningRange(hours);
    if (endMinute - startMinute < hours.lengthMin) {
      const message = `Stay open for at least one ${hours.lengthMin}-minute slot`;
      context.addIssue({ code: 'custom', path: ['close'], message });
    }
  });

/** `weekday` 0 is Sunday. */
const slotTemplateSchema = openingHoursSchema.safeExtend({
  courtId: idSchema,
  weekday: z.int().min(0).max(6),
});
export type SlotTemplate = z.infer<typeof slotTemplateSchema>;

function isOpeningDuring(template: SlotTemplate, other: SlotTemplate): boolean {
  const { startMinute, endMinute } = getOpeningRange(other);
  const offsetMinutes =
    (template.weekday - other.weekday) * DAY_MINUTES +
    parseMinuteOfDay(template.open) -
    startMinute;
  return (offsetMinutes + WEEK_MINUTES) % WEEK_MINUTES < endMinute - startMinute;
}

/** Whether two templates share time on one court, counting hours that run past midnight. */
export function areTemplatesOverlapping(first: SlotTemplate, second: SlotTemplate): boolean {
  return (
    first.courtId === second.courtId &&
    (isOpeningDuring(first, second) || isOpeningDuring(second, first))
  );
}

/** Body and response of `PUT /slot-templates`. */
export const slotTemplateListSchema = z.object({
  slotTemplates: z
    .array(slotTemplateSchema)
    .max(MAX_SLOT_TEMPLATE_COUNT, { abort: true })
    .superRefine((templates, context) => {
      const overlapIndex = templates.findIndex((template, index) =>
        templates.slice(0, index).some((earlier) => areTemplatesOverlapping(earlier, template)),
      );
      if (overlapIndex >= 0) {
        const message = 'These hours overlap other hours of the same court';
        context.addIssue({ code: 'custom', path: [overlapIndex], message });
      }
    }),
});
export type SlotTemplateList = z.infer<typeof slotTemplateListSchema>;
