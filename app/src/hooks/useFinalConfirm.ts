import { type ConfirmOptions, useConfirm } from '@/contexts/useConfirm';

/** Longer than the gap between the two taps of a double tap. */
const OPEN_DELAY_MS = 400;

/** Returns a function that asks the second of two questions, late enough that a double tap cannot answer both. */
export function useFinalConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const requestConfirmation = useConfirm();
  return async (options) => {
    await new Promise<void>((resolve) => setTimeout(resolve, OPEN_DELAY_MS));
    return requestConfirmation({ ...options, isDestructive: true });
  };
}
