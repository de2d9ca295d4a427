import type { NotificationRepeat, Notifier, PermissionState } from '../../src/services/types';
import { createFakePermission, type FakePermission } from './fakePermission';

type ScheduledNotification = { fireAt: Date; title: string; repeat: NotificationRepeat };

type FakeNotifier = Notifier & {
  scheduledById: Map<string, ScheduledNotification>;
  fakePermission: FakePermission;
};

export function createFakeNotifier(permissionState: PermissionState = 'granted'): FakeNotifier {
  const scheduledById = new Map<string, ScheduledNotification>();
  const fakePermission = createFakePermission(permissionState);

  return {
    scheduledById,
    fakePermission,
    permission: fakePermission.get,
    requestPermission: fakePermission.request,
    schedule: async (id, fireAt, title, repeat) =>
      void scheduledById.set(id, { fireAt, title, repeat }),
    cancel: async (id) => void scheduledById.delete(id),
  };
}
