import type { PermissionAdapter, PermissionStatus } from '../../src/adapters/permission';

export const PERMISSION_STATES = ['granted', 'denied', 'undetermined'] as const;

export interface FakePermission extends PermissionAdapter {
  permission: PermissionStatus;
  /** The user's answer to the system prompt, which appears only while `undetermined`. */
  promptResponse: 'granted' | 'denied';
  promptCount: number;
  assertGranted: () => void;
}

/** Extend the result with `Object.assign`; a spread copy would detach `permission`. */
export function createFakePermission(permission: PermissionStatus): FakePermission {
  const fake: FakePermission = {
    permission,
    promptResponse: 'granted',
    promptCount: 0,
    assertGranted() {
      if (fake.permission !== 'granted') throw new Error(`permission is ${fake.permission}`);
    },
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') {
        fake.promptCount += 1;
        fake.permission = fake.promptResponse;
      }
      return fake.permission;
    },
  };
  return fake;
}
