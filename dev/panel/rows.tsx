import type { ReactElement, ReactNode } from 'react';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface RowProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

const ROW_CLASS_NAME = 'flex h-11 cursor-pointer items-center justify-between gap-4 text-sm';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section>
      <h2 className="px-4 pb-2 text-xs font-medium tracking-widest text-muted uppercase">{title}</h2>
      <div className="divide-y divide-separator rounded-3xl bg-surface px-4">{children}</div>
    </section>
  );
}

export function CheckboxRow({ label, value, onChange }: RowProps<boolean>): ReactElement {
  return (
    <label className={ROW_CLASS_NAME}>
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
        className="size-5 cursor-pointer accent-accent"
      />
    </label>
  );
}

export function SelectRow<Value extends string | number>(
  props: RowProps<Value> & { options: Option<Value>[] },
): ReactElement {
  const { label, value, options, onChange } = props;
  return (
    <label className={ROW_CLASS_NAME}>
      {label}
      <select
        value={value}
        onChange={(event) => onChange(options[event.target.selectedIndex]?.value ?? value)}
        className="h-8 w-36 cursor-pointer rounded-xl bg-default px-2"
      >
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
