import type { Settings } from '@/schemas/settings.schema';

interface LocalSettings {
  /** The settings in effect, defaults included. */
  current: Settings;
  /** The settings that the user has changed on this device. */
  changed: Partial<Settings>;
}

/**
 * Leaves out the consent, which only the user can give, and every value that equals this device's default,
 * so that it still counts as unchanged in a later merge.
 */
function selectImportedSettings(
  imported: Partial<Settings>,
  { current, changed }: LocalSettings,
): Partial<Settings> {
  const isDefault = (field: keyof Settings): boolean =>
    !(field in changed) && JSON.stringify(imported[field]) === JSON.stringify(current[field]);
  return Object.fromEntries(
    Object.entries(imported).filter(
      ([field]) => field !== 'aiExtractionConsent' && !isDefault(field as keyof Settings),
    ),
  );
}

/** Returns the changed settings to store after a Merge. */
export function mergeSettings(imported: Partial<Settings>, local: LocalSettings): Partial<Settings> {
  return { ...selectImportedSettings(imported, local), ...local.changed };
}

/** Returns the changed settings to store after a Replace, which can withdraw the consent but never give it. */
export function replaceSettings(imported: Partial<Settings>, local: LocalSettings): Partial<Settings> {
  const settings = selectImportedSettings(imported, local);
  const keepsConsent = local.current.aiExtractionConsent && imported.aiExtractionConsent;
  return keepsConsent ? { ...settings, aiExtractionConsent: true } : settings;
}
