import type { SessionSummary } from '../domain/session';
import { restoreSession, type RestoreAction } from '../services/sessionService';
import { restoreConflictStore } from '../store/restoreConflictStore';
import { useRunAction } from './useRunAction';

type RestoreSession = (
  session: SessionSummary,
  action: RestoreAction,
  acceptedConflictIds?: string[],
) => void;

/** Returns a session to the schedule, or opens the conflict warning instead. */
export function useRestoreSession(): RestoreSession {
  const runAction = useRunAction();
  const store = restoreConflictStore.useStoreApi();
  return (session, action, acceptedConflictIds = []) =>
    runAction(async (services) => {
      const result = await restoreSession(services, session.id, action, acceptedConflictIds);
      services.haptics.playFeedback(result.outcome === 'saved' ? 'success' : 'warning');
      if (result.outcome === 'conflict') {
        store.setState({ blockedRestore: { session, action, conflicts: result.conflicts } });
      }
    });
}
