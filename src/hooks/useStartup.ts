import { useCallback, useEffect, useState } from 'react';

import type { AppDependencies } from '../adapters/appDependencies';
import { UnsupportedSchemaError } from '../database/migrate';
import { getServiceContext, type ServiceContext } from '../services/serviceContext';

type Startup =
  | { status: 'opening' | 'failed' | 'unsupportedSchema' }
  | { status: 'ready'; services: ServiceContext };

export function useStartup(dependencies: AppDependencies): {
  startup: Startup;
  retryStartup: () => void;
} {
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });

  const openServices = useCallback(() => {
    getServiceContext(dependencies).then(
      (services) => setStartup({ status: 'ready', services }),
      (error: unknown) =>
        setStartup({
          status: error instanceof UnsupportedSchemaError ? 'unsupportedSchema' : 'failed',
        }),
    );
  }, [dependencies]);

  useEffect(openServices, [openServices]);
  return { startup, retryStartup: openServices };
}
