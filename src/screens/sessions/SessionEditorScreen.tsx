import type { ReactElement } from 'react';

import { EditorFallback } from '../../components/layout/EditorLayout';
import { SNAPSHOT_OPTIONS, useServiceQuery } from '../../hooks/useServiceQuery';
import type { RootScreenProps } from '../../navigation/routes';
import { loadSessionDraft, type SessionDraftSource } from '../../services/sessionDraftService';
import { SessionEditorForm } from './SessionEditorForm';

const TITLES: Record<SessionDraftSource['mode'], string> = {
  create: 'New session',
  nextSlot: 'New session',
  edit: 'Edit session',
  restore: 'Rebook session',
};

export function SessionEditorScreen({ route }: RootScreenProps<'SessionEditor'>): ReactElement {
  const { source = { mode: 'create' }, pickedClientId } = route.params;
  const title = TITLES[source.mode];
  const query = useServiceQuery(
    ['sessionDraft', route.key],
    (services) => loadSessionDraft(services, source),
    SNAPSHOT_OPTIONS,
  );

  if (!query.data) return <EditorFallback title={title} query={query} />;
  return (
    <SessionEditorForm
      title={title}
      mode={source.mode}
      loadedDraft={query.data}
      pickedClientId={pickedClientId}
    />
  );
}
