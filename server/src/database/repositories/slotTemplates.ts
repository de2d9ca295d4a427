import type { SlotTemplate } from '@tanteo/contract';
import { inArray, sql } from 'drizzle-orm';

import type { SlotTemplateRepository } from '../../clubs/types';
import type { Database } from '../connection';
import { slotTemplates } from '../schema';

export function createSlotTemplateRepository(database: Database): SlotTemplateRepository {
  return {
    async listByClub(clubId) {
      const { rows } = await database.execute<SlotTemplate>(sql`
        SELECT court_id AS "courtId", weekday, open, close, length_min AS "lengthMin"
        FROM slot_templates JOIN courts ON courts.id = court_id
        WHERE club_id = ${clubId}
        ORDER BY sort_index, weekday, open`);
      return rows;
    },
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
