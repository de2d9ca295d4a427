import { eq, getTableColumns, inArray } from 'drizzle-orm';

import type { SlotTemplateRepository } from '../../clubs/types';
import type { Database } from '../connection';
import { courts, slotTemplates } from '../schema';

export function createSlotTemplateRepository(database: Database): SlotTemplateRepository {
  return {
    listByClub: (clubId) =>
      database
        .select(getTableColumns(slotTemplates))
        .from(slotTemplates)
        .innerJoin(courts, eq(courts.id, slotTemplates.courtId))
        .where(eq(courts.clubId, clubId))
        .orderBy(courts.sortIndex, slotTemplates.weekday, slotTemplates.open),
    async insertAll(templates) {
      if (templates.length > 0) {
        await database.insert(slotTemplates).values(templates);
      }
    },
    async deleteByCourts(courtIds) {
      await database.delete(slotTemplates).where(inArray(slotTemplates.courtId, courtIds));
    },
  };
}
