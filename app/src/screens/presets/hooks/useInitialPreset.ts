import { useState } from 'react';

import { useServices } from '@/contexts/useServices';
import { useSettings } from '@/contexts/useSettings';
import { usePresets } from '@/hooks/usePresets';
import { getInsertionSortOrder } from '@/lib/presets/presetOrder';
import { createDefaultSticker } from '@/lib/presets/stickerDraft';
import type { Preset } from '@/schemas/preset.schema';

/** The preset that the editor opens with. A new one gets its id here, so saving twice stores it once. */
export function useInitialPreset(presetId: string | undefined): Preset {
  const { createId } = useServices();
  const { defaultCupSizeMl } = useSettings();
  const presets = usePresets();

  const [initialPreset] = useState(
    (): Preset =>
      presets.find(({ id }) => id === presetId) ?? {
        id: createId(),
        name: '',
        builtIn: false,
        defaultSizeMl: defaultCupSizeMl,
        caffeineMg: 0,
        sugarG: 0,
        priceMinor: null,
        sortOrder: getInsertionSortOrder(presets, 0),
        ...createDefaultSticker(false),
        updatedAt: new Date().toISOString(),
      },
  );
  return initialPreset;
}
