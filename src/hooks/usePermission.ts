import type { PermissionStatus } from '../adapters/permission';
import { useServices } from '../context/ServicesProvider';
import { useRunAction } from './useRunAction';
import { useServiceQuery } from './useServiceQuery';

interface Permission {
  /** `undefined` until it has been read. It is read again on return from the system's Settings. */
  status: PermissionStatus | undefined;
  /** Prompts if the system still allows it, and resolves with whether permission is granted. */
  requestPermission: () => Promise<boolean>;
}

export function usePermission(serviceName: 'calendar' | 'notifications'): Permission {
  const adapter = useServices()[serviceName];
  const query = useServiceQuery(['permission', serviceName], () => adapter.getPermission(), {
    dependencies: ['device'],
  });
  return {
    status: query.data,
    async requestPermission() {
      const status = await adapter.requestPermission().catch(() => 'denied');
      await query.refetch();
      return status === 'granted';
    },
  };
}

export function useOpenSystemSettings(): () => void {
  const runAction = useRunAction();
  return () => runAction(({ links }) => links.openSystemSettings(), "Couldn't open Settings.");
}
