import type { Option } from '../../../components/option';

export type ConsoleTab = 'bookings' | 'courts' | 'hours' | 'club';

/** One word a tab, so that all four fit the narrowest phone. */
export const CONSOLE_TABS: Option<ConsoleTab>[] = [
  { value: 'bookings', label: 'Bookings' },
  { value: 'courts', label: 'Courts' },
  { value: 'hours', label: 'Hours' },
  { value: 'club', label: 'Club' },
];
