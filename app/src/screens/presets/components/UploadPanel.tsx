import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ImageSourceTiles } from '@/components/ImageSourceTiles';
import { RowGroup } from '@/components/settings/SettingsGroup';
import { SwitchRow } from '@/components/settings/SwitchRow';

import type { StickerUpload } from '../hooks/useStickerUpload';

export function UploadPanel({ upload }: { upload: StickerUpload }): ReactNode {
  const { t } = useTranslation();

  function handleSwitchChange(isSelected: boolean): void {
    // A running upload has captured the choice, so the switch must keep showing it.
    if (!upload.isBusy) upload.setShouldExtract(isSelected);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          label={t('presets.extraction.title')}
          description={t('presets.extraction.description')}
          isSelected={upload.shouldExtract}
          onChange={handleSwitchChange}
        />
      </RowGroup>
      <ImageSourceTiles picker={upload.picker} onPick={upload.uploadImage} />
      <Button
        variant="tertiary"
        label={t('common.cancel')}
        isDisabled={upload.isBusy}
        onPress={upload.closePanel}
      />
    </>
  );
}
