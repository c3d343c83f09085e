import type { SessionSummary } from '../domain/session';
import type { RestoreAction, ScheduleConflict } from '../services/sessionService';
import { createScopedStore } from './createScopedStore';

/** A reinstatement or an undone delete that waits for the user's answer to a conflict. */
export interface BlockedRestore {
  session: SessionSummary;
  action: RestoreAction;
  conflicts: ScheduleConflict[];
}

/** App-wide, because Undo is tapped after the session's own screen has closed. */
export const restoreConflictStore = createScopedStore<{ blockedRestore: BlockedRestore | null }>(
  () => ({ blockedRestore: null }),
);
