import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ImageSourceTiles } from '@/components/ImageSourceTiles';
import { RowGroup } from '@/components/settings/SettingsGroup';
import { SwitchRow } from '@/components/settings/SwitchRow';
import { useServices } from '@/contexts/useServices';
import { useImagePicker } from '@/hooks/useImagePicker';
import { readExtractionConsent } from '@/services/extraction.service';
import { STICKER_ENCODING } from '@/services/pickedImage.service';
import type { ImageSourceKind } from '@/types/media.types';

interface UploadPanelProps {
  /** Takes ownership of the unreferenced image `fileName`. */
  onUpload: (fileName: string, shouldExtract: boolean) => void;
  onClose: () => void;
}

export function UploadPanel({ onUpload, onClose }: UploadPanelProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useServices();
  const picker = useImagePicker(STICKER_ENCODING);
  // Off after a refusal, so that an upload does not ask for consent again.
  const [shouldExtract, setShouldExtract] = useState(() => readExtractionConsent(store) ?? true);

  async function uploadImage(source: ImageSourceKind): Promise<void> {
    const fileName = await picker.pickImage(source);
    if (fileName === null) return;
    onUpload(fileName, shouldExtract);
    onClose();
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          label={t('presets.extraction.title')}
          description={t('presets.extraction.description')}
          isSelected={shouldExtract}
          // A pick in progress has captured the choice, so the switch must keep showing it.
          onChange={(isSelected) => picker.activeSource === null && setShouldExtract(isSelected)}
        />
      </RowGroup>
      <ImageSourceTiles picker={picker} onPick={uploadImage} />
      <Button variant="tertiary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}
