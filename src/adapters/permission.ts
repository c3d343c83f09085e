/** `undetermined` means that the system will show its prompt when permission is requested. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionAdapter {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

interface ExpoPermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

/** Android prompts again after a first refusal, so `canAskAgain` decides and `status` does not. */
export function createPermissionAdapter(
  getResponse: () => Promise<ExpoPermissionResponse>,
  requestResponse: () => Promise<ExpoPermissionResponse>,
): PermissionAdapter {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getResponse();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestPermission: async () => ((await requestResponse()).granted ? 'granted' : 'denied'),
  };
}
