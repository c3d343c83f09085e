import { useState } from 'react';

import { toDateKey } from '../domain/dateKey';
import type { SessionDraft } from '../domain/sessionForm';
import type { LoadedSessionDraft } from '../services/sessionDraftService';
import { saveSession, type ScheduleConflict } from '../services/sessionService';
import { useCalendarActions } from '../store/calendarStore';
import { useCloseToDetail } from './useDetailNavigation';
import { usePermission } from './usePermission';
import { useSheet, type SheetController } from './useSheet';
import { useSubmission, type Submission } from './useSubmission';

interface SessionSave {
  submission: Submission;
  /** Opens when a save finds conflicts that the user has not accepted. */
  conflictSheet: SheetController;
  conflicts: ScheduleConflict[];
  saveDraft: (draft: SessionDraft, acceptedConflictIds?: string[]) => Promise<void>;
}

export function useSessionSave(
  { original, existingConflictIds }: LoadedSessionDraft,
  reinstate: boolean,
): SessionSave {
  const submission = useSubmission();
  const conflictSheet = useSheet();
  const [conflicts, setConflicts] = useState<ScheduleConflict[]>([]);
  const notifications = usePermission('notifications');
  const closeToDetail = useCloseToDetail();
  const { selectDate } = useCalendarActions();

  function saveDraft(draft: SessionDraft, newlyAcceptedIds: string[] = []): Promise<void> {
    const isTimeUnchanged =
      draft.start === original?.start && draft.durationMin === original.durationMin;
    const acceptedConflictIds = [
      ...newlyAcceptedIds,
      ...(isTimeUnchanged ? existingConflictIds : []),
    ];

    return submission.submit(async (services) => {
      if (draft.reminders.length > 0 && notifications.status === 'undetermined') {
        await notifications.requestPermission();
      }
      const result = await saveSession(services, {
        original,
        draft,
        acceptedConflictIds,
        reinstate,
      });
      if (result.outcome === 'conflict') {
        setConflicts(result.conflicts);
        conflictSheet.open();
        return null;
      }
      return () => {
        if (!isTimeUnchanged) selectDate(toDateKey(draft.start));
        closeToDetail({ kind: 'session', id: result.sessionId });
      };
    });
  }

  return { submission, conflictSheet, conflicts, saveDraft };
}
