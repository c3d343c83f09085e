import { useServices } from '../context/ServicesProvider';
import type { ServiceContext } from '../services/serviceContext';
import { useShowToast } from '../store/toastStore';

type ActionRunner = (
  action: (services: ServiceContext) => Promise<unknown>,
  failureMessage?: string,
) => void;

/** Returns a function that runs an action outside an editor and shows a toast if it rejects. */
export function useRunAction(): ActionRunner {
  const services = useServices();
  const showToast = useShowToast();
  return (action, failureMessage = "Couldn't save that change. Try again.") => {
    action(services).catch(() => showToast({ message: failureMessage, tone: 'warning' }));
  };
}
