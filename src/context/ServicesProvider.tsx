import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { combineSubscriptions } from '../domain/emitter';
import { startBackgroundServices } from '../services/backgroundServices';
import type { ServiceContext } from '../services/serviceContext';
import { createQueryClient, refreshQueries } from './queryClient';

const ServicesContext = createContext<ServiceContext | null>(null);

interface ServicesProviderProps {
  services: ServiceContext;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      combineSubscriptions(
        services.recordChanges.subscribe(({ recordTypes }) =>
          refreshQueries(queryClient, recordTypes),
        ),
        startBackgroundServices(services),
      ),
    [services, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): ServiceContext {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesProvider');
  return services;
}
