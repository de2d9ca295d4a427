import type { IconName } from '../../components/Icon';

export type PermissionPrompt = {
  stepNumber: number;
  title: string;
  message: string;
  icon: IconName;
  secondaryIcons: readonly [IconName, IconName, IconName];
  privacyTitle: string;
  privacyMessage: string;
  requestLabel: string;
};

export const LOCATION_PROMPT: PermissionPrompt = {
  stepNumber: 2,
  title: 'Courts Near You',
  message: 'Your location puts the nearest clubs first. Without it, you search by postal code.',
  icon: 'navigate',
  secondaryIcons: ['location', 'tennisball', 'location'],
  privacyTitle: 'Only While You Search',
  privacyMessage: 'It finds clubs, and our server does not keep it.',
  requestLabel: 'Use My Location',
};

export const NOTIFICATION_PROMPT: PermissionPrompt = {
  stepNumber: 3,
  title: 'Never Miss a Match',
  message: 'Get a reminder before matches, tournaments, training and recovery days.',
  icon: 'notifications',
  secondaryIcons: ['tennisball', 'trophy', 'barbell'],
  privacyTitle: 'Only the Reminders You Set',
  privacyMessage: 'Tanteo sends no news and no offers.',
  requestLabel: 'Turn On Notifications',
};
