import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import type { IconName } from '../../components/common/Icon';
import { SafeScreen } from '../../components/layout/SafeScreen';

interface FailureScreenProps {
  icon: IconName;
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureScreen({ onRetry, ...content }: FailureScreenProps): ReactElement {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <SafeScreen>
      <EmptyState {...content} action={{ label: 'Try again', onPress: onRetry }} />
    </SafeScreen>
  );
}
