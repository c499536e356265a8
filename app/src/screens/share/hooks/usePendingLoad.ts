import { useId, useLayoutEffect } from 'react';

import { createRequiredContext } from '@/contexts/createRequiredContext';

const LOAD_TIMEOUT_MS = 15_000;

/** Holds the ids of the card's parts that are not drawn yet. */
const [PendingLoadsContext, usePendingLoads] = createRequiredContext<Set<string>>('PendingLoadsContext');

/** Delays the card's capture while `isPending`. */
function usePendingLoad(isPending: boolean): void {
  const pendingLoads = usePendingLoads();
  const id = useId();

  useLayoutEffect(() => {
    if (isPending) pendingLoads.add(id);
    return () => void pendingLoads.delete(id);
  }, [id, isPending, pendingLoads]);
}

/** Resolves on the first frame without a pending load. */
async function waitForLoads(pendingLoads: ReadonlySet<string>): Promise<void> {
  const deadlineMs = Date.now() + LOAD_TIMEOUT_MS;
  do {
    if (Date.now() > deadlineMs) throw new Error(`The card did not load within ${LOAD_TIMEOUT_MS} ms`);
    await new Promise((resolve) => requestAnimationFrame(resolve));
  } while (pendingLoads.size > 0);
}

export { PendingLoadsContext, usePendingLoad, waitForLoads };
