import type { ReactElement } from 'react';

import type { PermissionStatus } from '@/types/media.types';

import { EXTRACT_URL } from '../controls';
import type { Controls, ExtractorMode } from '../preview.types';
import { CheckboxRow, type Option, Section, SelectRow } from './rows';

interface DeviceSectionsProps {
  controls: Controls;
  onChange(changes: Partial<Controls>): void;
}

const PERMISSIONS = [
  { control: 'cameraPermission', label: 'Camera' },
  { control: 'libraryPermission', label: 'Photo library' },
  { control: 'saveToPhotosPermission', label: 'Save to Photos' },
] as const;

const PERMISSION_OPTIONS: Option<PermissionStatus>[] = [
  { value: 'granted', label: 'Allowed' },
  { value: 'undetermined', label: 'Not asked yet' },
  { value: 'denied', label: 'Denied' },
];

const EXTRACTOR_OPTIONS: Option<ExtractorMode>[] = [
  ...(EXTRACT_URL ? [{ value: 'server', label: 'Real server' } as const] : []),
  { value: 'success', label: 'Oval cut-out' },
  { value: 'delay', label: 'Delay past 30 s' },
  { value: 'offline', label: 'No connection' },
  { value: 'refusal', label: 'Refusal' },
  { value: 'none', label: 'No server set' },
];

const FONT_SCALE_OPTIONS: Option<number>[] = [85, 100, 130, 160, 200].map((percent) => ({
  value: percent / 100,
  label: `${percent}%`,
}));

export function DeviceSections({ controls, onChange }: DeviceSectionsProps): ReactElement {
  return (
    <>
      <Section title="Permissions">
        {PERMISSIONS.map(({ control, label }) => (
          <SelectRow
            key={control}
            label={label}
            value={controls[control]}
            options={PERMISSION_OPTIONS}
            onChange={(status) => onChange({ [control]: status })}
          />
        ))}
      </Section>
      <Section title="Phone">
        <CheckboxRow
          label="Offline"
          value={controls.isOffline}
          onChange={(isOffline) => onChange({ isOffline })}
        />
        <CheckboxRow
          label="Full disk"
          value={controls.isDiskFull}
          onChange={(isDiskFull) => onChange({ isDiskFull })}
        />
        <SelectRow
          label="Text size"
          value={controls.fontScale}
          options={FONT_SCALE_OPTIONS}
          onChange={(fontScale) => onChange({ fontScale })}
        />
        <SelectRow
          label="Extract subject"
          value={controls.extractorMode}
          options={EXTRACTOR_OPTIONS}
          onChange={(extractorMode) => onChange({ extractorMode })}
        />
      </Section>
    </>
  );
}
