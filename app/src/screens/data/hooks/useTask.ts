import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '@/types/transfer.types';

interface TaskControls {
  /** Null while no task runs. */
  progress: number | null;
  /** Does nothing while a task runs, so a double tap starts one. */
  startTask(operation: (options: TaskOptions) => Promise<void>): void;
  cancelTask(): void;
}

/** Runs one cancelable operation at a time. Leaving the screen cancels it. */
export function useTask(): TaskControls {
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startTask(operation: (options: TaskOptions) => Promise<void>): void {
    if (controllerRef.current !== null) return;
    controllerRef.current = new AbortController();
    setProgress(0);
    void operation({ signal: controllerRef.current.signal, onProgress: setProgress }).finally(() => {
      controllerRef.current = null;
      setProgress(null);
    });
  }

  return { progress, startTask, cancelTask: () => controllerRef.current?.abort() };
}
