import { deburr } from 'es-toolkit';

import type { LocalDate } from '../../domain/calendar/localDate';

/** Keeps only the ASCII letters and digits of `displayName`, which every file system accepts. */
export function getReportFileName(displayName: string, today: LocalDate): string {
  const nameParts =
    deburr(displayName)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  return `${['tanteo-report', ...nameParts, today].join('-')}.pdf`;
}
