import type { Club, Court, SlotTemplate } from '@tanteo/contract';
import type { Session, User } from '@tanteo/server/auth/types';
import type { StoredBooking } from '@tanteo/server/bookings/types';

type ClubRow = Club & { managerId: string };
type CourtRow = Court & { clubId: string; sortIndex: number; archived: boolean };

/** The tables that more than one repository reads. Each map is keyed by primary key. */
export class Tables {
  users = new Map<string, User>();
  sessions = new Map<string, Session>();
  clubs = new Map<string, ClubRow>();
  courts = new Map<string, CourtRow>();
  slotTemplates: SlotTemplate[] = [];
  bookings: StoredBooking[] = [];
}

export function getRow<Row>(table: Map<string, Row>, id: string): Row {
  const row = table.get(id);
  if (!row) {
    throw new Error(`No row has id ${id}`);
  }
  return row;
}
