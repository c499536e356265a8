import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/useServices';
import { type LogSummary, summarizeLog } from '@/services/backup/logSummary.service';

/** Counts the whole history without blocking the screen, and again after a write. Undefined until counted. */
export function useLogSummary(): LogSummary | undefined {
  const services = useServices();
  const { data } = useQuery({
    queryKey: ['store', 'logSummary'],
    queryFn: ({ signal }) => summarizeLog(services, { signal }),
    throwOnError: true,
  });
  return data;
}
