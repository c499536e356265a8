import { type ReactElement, startTransition } from 'react';

import type { Seed } from '../preview.types';
import { Section } from './rows';

export interface DataAction {
  label: string;
  seed: Seed;
  doneStatus: string;
}

interface DataSectionProps {
  status: string;
  isLoading: boolean;
  onAction(action: DataAction): void;
}

const DATA_ACTIONS: DataAction[] = [
  { label: 'Demo year', seed: { demo: 'year' }, doneStatus: 'Loaded the demo year.' },
  { label: 'Reset', seed: { controls: {} }, doneStatus: 'Reset to a fresh install.' },
  { label: '10,000 records', seed: { demo: 10_000 }, doneStatus: 'Loaded 10,000 records.' },
  { label: '100,000 records', seed: { demo: 100_000 }, doneStatus: 'Loaded 100,000 records.' },
];

export function DataSection({ status, isLoading, onAction }: DataSectionProps): ReactElement {
  return (
    <Section title="Data">
      <div className="grid grid-cols-2 gap-2 pt-4 pb-3">
        {DATA_ACTIONS.map((action) => (
          <button
            key={action.label}
            type="button"
            disabled={isLoading}
            onClick={() => startTransition(() => onAction(action))}
            className="h-10 cursor-pointer rounded-full bg-default text-sm font-medium first:bg-accent first:text-accent-foreground hover:opacity-80 disabled:cursor-wait disabled:opacity-50"
          >
            {action.label}
          </button>
        ))}
        <p role="status" className="col-span-2 text-center text-xs text-muted">
          {isLoading ? 'Loading…' : status}
        </p>
      </div>
    </Section>
  );
}
