import type { ReactElement } from 'react';

import type { SessionSummary } from '../../domain/session';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useScheduleCheck } from '../../hooks/useScheduleCheck';
import { ConflictCard } from './ConflictCard';

/** Links a saved session to the sessions that it conflicts with. */
export function ExistingConflicts({ session }: { session: SessionSummary }): ReactElement | null {
  const { pushDetail } = useDetailNavigation();
  const conflicts = useScheduleCheck(session, session.id).data?.conflicts ?? [];
  if (conflicts.length === 0) return null;
  return (
    <ConflictCard
      conflicts={conflicts}
      interval={session}
      onOpen={(id) => pushDetail({ kind: 'session', id })}
    />
  );
}
