import type {
  Club,
  ClubProfile,
  Coordinates,
  Court,
  Facilities,
  SlotTemplate,
} from '@tanteo/contract';

export type ClubSearch = {
  origin: Coordinates;
  requiredFacilities: Partial<Facilities>;
  minIndoorCourtCount: number;
  minOutdoorCourtCount: number;
  minCourtCount: number;
};

export const MAX_SEARCH_RESULT_COUNT = 50;

export type ClubRepository = {
  insert(profile: ClubProfile, managerId: string): Promise<Club>;
  findById(clubId: string): Promise<Club | undefined>;
  findByManager(managerId: string): Promise<Club | undefined>;
  lockByManager(managerId: string): Promise<Club | undefined>;
  /** At most MAX_SEARCH_RESULT_COUNT clubs, nearest first. */
  listNearest(search: ClubSearch): Promise<Club[]>;
  update(clubId: string, changes: Partial<Omit<Club, 'id'> & { managerId: string }>): Promise<Club>;
};

export type CourtClub = { clubId: string; timeZone: string };

/** Reads skip archived courts. */
export type CourtRepository = {
  /** In display order. */
  listByClub(clubId: string): Promise<Court[]>;
  /** Takes a shared lock on the court's club, which admits other bookings but no edit of the club. */
  lockForBooking(courtId: string): Promise<CourtClub | undefined>;
  /** Inserts or updates `courts`, whose order becomes the display order. */
  saveAll(clubId: string, courts: Court[]): Promise<void>;
  archive(courtId: string): Promise<void>;
  delete(courtId: string): Promise<void>;
};

export type SlotTemplateRepository = {
  /** Ordered by court, weekday and opening time. */
  listByClub(clubId: string): Promise<SlotTemplate[]>;
  insertAll(templates: SlotTemplate[]): Promise<void>;
  deleteByCourts(courtIds: string[]): Promise<void>;
};
