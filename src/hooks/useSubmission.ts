import { useEffect, useRef, useState } from 'react';

import { useServices } from '../context/ServicesProvider';
import type { ServiceContext } from '../services/serviceContext';

type CloseEditor = () => void;

type SubmissionState =
  { status: 'idle' | 'saving' | 'failed' } | { status: 'saved'; closeEditor: CloseEditor };

export interface Submission {
  status: SubmissionState['status'];
  /** `save` resolves with the navigation that closes the editor, or `null` to keep it open. */
  submit: (save: (services: ServiceContext) => Promise<CloseEditor | null>) => Promise<void>;
}

/** Tracks an editor's save. After one success it ignores further calls, so a double tap saves once. */
export function useSubmission(): Submission {
  const services = useServices();
  const [state, setState] = useState<SubmissionState>({ status: 'idle' });
  const isLocked = useRef(false);

  // Runs after the render that disables the editor's discard confirmation.
  useEffect(() => {
    if (state.status === 'saved') state.closeEditor();
  }, [state]);

  return {
    status: state.status,
    async submit(save) {
      if (isLocked.current) return;
      isLocked.current = true;
      setState({ status: 'saving' });
      try {
        const closeEditor = await save(services);
        isLocked.current = closeEditor !== null;
        services.haptics.playFeedback(closeEditor ? 'success' : 'warning');
        setState(closeEditor ? { status: 'saved', closeEditor } : { status: 'idle' });
      } catch {
        isLocked.current = false;
        setState({ status: 'failed' });
      }
    },
  };
}
