import { type ReactNode, useLayoutEffect } from 'react';
import { Uniwind } from 'uniwind';

import type { Settings } from '@/schemas/settings.schema';
import { readSettings } from '@/services/settings.service';

import { createRequiredContext } from './createRequiredContext';
import { useStoreQuery } from './useStoreQuery';
import { useSystemSettings } from './useSystem';

const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext');

function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const systemSettings = useSystemSettings();
  const settings = useStoreQuery(['settings', systemSettings], (store) =>
    readSettings(store, systemSettings),
  );

  useLayoutEffect(() => Uniwind.setTheme(settings.appearance), [settings.appearance]);

  return <SettingsContext value={settings}>{children}</SettingsContext>;
}

export { SettingsProvider, useSettings };
