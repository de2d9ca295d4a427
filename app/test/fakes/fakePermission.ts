import type { PermissionState } from '../../src/services/types';

export type FakePermission = {
  state: PermissionState;
  /** The player's answer to the system prompt. */
  promptAnswer: PermissionState;
  get(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
};

export function createFakePermission(initialState: PermissionState): FakePermission {
  const permission: FakePermission = {
    state: initialState,
    promptAnswer: 'granted',
    get: async () => permission.state,
    async request() {
      if (permission.state === 'undetermined') permission.state = permission.promptAnswer;
      return permission.state;
    },
  };
  return permission;
}
