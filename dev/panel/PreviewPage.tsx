import { type ReactElement, useActionState, useEffect, useState } from 'react';

import { readControls, updateControls } from '../controls';
import { openDisk } from '../disk/disk';
import type { Controls } from '../preview.types';
import { installSeed } from '../seed';
import { type DataAction, DataSection } from './DataSection';
import { DeviceSections } from './DeviceSections';
import { PhoneFrame } from './PhoneFrame';

/** The page of a wide window: the app in a phone-sized frame, beside the controls of that phone. */
export function PreviewPage(): ReactElement {
  const [controls, setControls] = useState(readControls);

  async function replaceData(_previousStatus: string, { seed, doneStatus }: DataAction): Promise<string> {
    try {
      await installSeed(await openDisk(), seed);
      setControls(readControls());
      return doneStatus;
    } catch (error) {
      return `The data could not be replaced. ${String(error)}`;
    }
  }

  function changeControls(changes: Partial<Controls>): void {
    updateControls(changes);
    setControls(readControls());
  }

  const [status, runDataAction, isLoading] = useActionState(replaceData, 'Each of these replaces all data.');

  useEffect(() => {
    // The app's frame changes a control when it requests a permission.
    const syncControls = (): void => setControls(readControls());
    window.addEventListener('storage', syncControls);
    return () => window.removeEventListener('storage', syncControls);
  }, []);

  return (
    <main className="flex size-full items-center justify-center gap-12 bg-background text-foreground dark:scheme-dark">
      {/* The app reads at start whether it has an extractor, so a change of that restarts it. */}
      <PhoneFrame key={String(controls.extractorMode === 'none')} isRunning={!isLoading} />
      <aside
        aria-label="Preview controls"
        className="flex max-h-full w-80 flex-col gap-4 overflow-y-auto py-4"
      >
        <header className="px-4">
          <h1 className="text-2xl font-bold">Cupfolio preview</h1>
          <p className="text-sm text-muted">Everything stays in this browser.</p>
        </header>
        <DataSection status={status} isLoading={isLoading} onAction={runDataAction} />
        <DeviceSections controls={controls} onChange={changeControls} />
      </aside>
    </main>
  );
}
