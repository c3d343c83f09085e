import { useShowToast } from '../store/toastStore';
import { useRunAction } from './useRunAction';

export function useCopyText(): (label: string, text: string) => void {
  const runAction = useRunAction();
  const showToast = useShowToast();
  return (label, text) =>
    runAction(async ({ clipboard, haptics }) => {
      await clipboard.copyText(text);
      haptics.playFeedback('selection');
      showToast({ message: `${label} copied` });
    }, "Couldn't copy that.");
}
