import { noop } from 'es-toolkit';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Haptics, KeepAwake } from '../services/types';

const KEEP_AWAKE_TAG = 'liveScore';

// These calls reject without a vibrator or a current Android activity. Scoring goes on regardless.

export const deviceHaptics: Haptics = {
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(noop),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(noop),
};

export const deviceKeepAwake: KeepAwake = {
  activate: () => void activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(noop),
  deactivate: () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(noop),
};
