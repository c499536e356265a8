import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import type { Services } from '@/services/services.types';
import { openServices } from '@/services/startup.service';
import type { Device } from '@/types/device.types';

import { createRequiredContext } from './createRequiredContext';

const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

// The default scheduler is a timer, which would show the old values for a frame after a write.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

function createQueryClient(): QueryClient {
  // Without `networkMode: 'always'`, local reads and writes would pause while the device is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function ServicesProvider({ device, children }: { device: Device; children: ReactNode }): ReactNode {
  const [services] = useState(() => openServices(device));
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      services.store.subscribe(() => {
        queryClient.removeQueries({ queryKey: ['store'], type: 'inactive' });
        void queryClient.invalidateQueries({ queryKey: ['store'] });
      }),
    [services, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export { ServicesProvider, useServices };
