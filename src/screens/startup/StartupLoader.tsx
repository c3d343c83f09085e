import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import type { AppDependencies } from '../../adapters/appDependencies';
import { useStartup } from '../../hooks/useStartup';
import type { ServiceContext } from '../../services/serviceContext';
import { fontAssets } from '../../theme/fontAssets';
import { FailureScreen } from './FailureScreen';

interface StartupLoaderProps {
  dependencies: AppDependencies;
  children: (services: ServiceContext) => ReactNode;
}

/** Loads the fonts and opens the database behind the splash screen. */
export function StartupLoader({ dependencies, children }: StartupLoaderProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { startup, retryStartup } = useStartup(dependencies);
  if (!areFontsLoaded && !fontError) return null;

  switch (startup.status) {
    case 'opening':
      return null;
    case 'ready':
      return children(startup.services);
    case 'unsupportedSchema':
      return (
        <FailureScreen
          icon="arrow-up-circle-outline"
          title="Update Safelight to open your data"
          message="It was saved by a newer version of the app, and has been left exactly as it is."
          onRetry={retryStartup}
        />
      );
    case 'failed':
      return (
        <FailureScreen
          icon="folder-open-outline"
          title="Couldn't open your data"
          message="Nothing has been deleted. Check that this device has free storage, then try again."
          onRetry={retryStartup}
        />
      );
  }
}
