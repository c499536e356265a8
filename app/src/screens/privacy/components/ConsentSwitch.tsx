import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/settings/SwitchRow';
import { useSettings } from '@/contexts/useSettings';
import { useRequestExtractionConsent } from '@/hooks/useRequestExtractionConsent';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

/** Withdraws consent at once. Giving it goes through the same dialog as the first extraction. */
export function ConsentSwitch(): ReactNode {
  const { t } = useTranslation();
  const { aiExtractionConsent } = useSettings();
  const requestConsent = useRequestExtractionConsent();
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      label={t('privacy.extraction.allow')}
      isSelected={aiExtractionConsent}
      onChange={(isSelected) =>
        isSelected ? requestConsent() : updateSettings({ aiExtractionConsent: false })
      }
    />
  );
}
