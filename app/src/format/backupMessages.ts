import { toLocalDate, type LocalDate } from '../domain/calendar/localDate';
import { MAX_BACKUP_SIZE_MB, type BackupCollectionName } from '../storage/backup/backupFormat';
import type { ImportPlan } from '../storage/backup/planImport';
import { InvalidBackupError, type BackupFault } from '../storage/backup/readBackup';
import { formatShortDate } from './dates';
import { formatCount, formatQuantity } from './numbers';

const RECORD_NOUNS: Record<BackupCollectionName, [singular: string, plural?: string]> = {
  profile: ['profile'],
  settings: ['set of preferences'],
  match: ['match', 'matches'],
  matchLog: ['point log'],
  mate: ['mate'],
  session: ['logged session'],
  badge: ['badge'],
  journalEntry: ['journal entry', 'journal entries'],
  gearItem: ['gear item'],
  checklistItem: ['checklist item'],
  matchChecklist: ['match checklist'],
  reminder: ['reminder'],
};

/** A log counts as part of its match. The profile and the settings are named without a count. */
const COUNTED_COLLECTION_NAMES = [
  'match',
  'mate',
  'session',
  'journalEntry',
  'badge',
  'gearItem',
  'checklistItem',
  'matchChecklist',
  'reminder',
] as const;

const FAULT_MESSAGES = {
  tooLarge: `This file is over the ${MAX_BACKUP_SIZE_MB} MB limit for a backup. Choose another file.`,
  empty: 'This file is empty. Download or export the backup again.',
  foreign: 'This file is not a Tanteo backup. Choose a file made with Export Backup.',
  truncated: 'This backup is cut short or damaged. Download or export it again.',
  newer: 'This backup was made by a newer version of Tanteo. Update the app, then import it.',
  invalidStructure:
    'This backup is damaged: its version, date or layout is not valid. Export it again.',
};

const SKIPPED_LIVE_MATCH_MESSAGE =
  'One match in progress is left out. Finish your live match, then import again to add it.';

function describeFault(fault: BackupFault): string {
  if (fault.code !== 'invalidRecord') return FAULT_MESSAGES[fault.code];
  const [noun] = RECORD_NOUNS[fault.collectionName];
  return `This backup is damaged: ${noun} ${formatCount(fault.index + 1)} has no valid "${fault.fieldName}". Export it again.`;
}

/** Describes a failure to pick, read or validate a backup file. */
export function describeReadError(error: unknown): string {
  const cause =
    error instanceof InvalidBackupError
      ? describeFault(error.fault)
      : 'This file could not be opened. Save it on this phone, then try again.';
  return `${cause} Nothing was changed.`;
}

/** Returns a line such as `150 matches` for each kind of record that `plan` adds. */
export function listAdditions({ records }: ImportPlan): string[] {
  const countLines = COUNTED_COLLECTION_NAMES.filter((name) => records[name].length > 0).map(
    (name) => formatQuantity(records[name].length, ...RECORD_NOUNS[name]),
  );
  return [
    ...records.profile.map(({ displayName }) => `${displayName}'s profile`),
    ...countLines,
    ...records.settings.map(() => 'App settings'),
  ];
}

export function describeImport(plan: ImportPlan, today: LocalDate): string {
  const exportDate = formatShortDate(toLocalDate(new Date(plan.exportedAt)), today);
  const paragraphs = [
    `This backup from ${exportDate} adds:`,
    listAdditions(plan).join('\n'),
    'Nothing on this phone is replaced.',
  ];
  if (plan.mergedMates.length > 0) {
    const names = plan.mergedMates.map(({ name }) => name).join(', ');
    paragraphs.push(`Mates you already have get their matches from the backup: ${names}.`);
  }
  if (plan.hasSkippedLiveMatch) paragraphs.push(SKIPPED_LIVE_MATCH_MESSAGE);
  return paragraphs.join('\n\n');
}

export function describeEmptyImport({ hasSkippedLiveMatch }: ImportPlan): string {
  return hasSkippedLiveMatch
    ? SKIPPED_LIVE_MATCH_MESSAGE
    : 'Everything in this backup is already on this phone.';
}
