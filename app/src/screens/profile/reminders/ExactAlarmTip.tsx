import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { TipCard } from '../../../components/TipCard';
import { useServices } from '../../../services/ServicesContext';

const ANDROID_14_API_LEVEL = 34;

/** From Android 14, exact alarms start denied. expo-notifications cannot read or request them. */
export function ExactAlarmTip(): ReactNode {
  const { system } = useServices();
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_14_API_LEVEL) return null;

  return (
    <TipCard
      icon="alarm-outline"
      title="Reminders Arriving Late?"
      message="Android can delay them. Open Tanteo's settings and allow Alarms & reminders."
      onPress={() => system.openAppSettings()}
    />
  );
}
