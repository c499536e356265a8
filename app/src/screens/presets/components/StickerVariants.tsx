import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';
import type { StickerDraft } from '@/lib/presets/stickerDraft';

import type { StickerEditor, StickerVariant } from '../hooks/useStickerEditor';
import { ExtractionTile } from './ExtractionTile';
import { StickerOption } from './StickerOption';

interface StickerVariantsProps {
  sticker: StickerDraft;
  editor: StickerEditor;
}

/** An uploaded sticker's original and cut-out, side by side. */
export function StickerVariants({ sticker, editor }: StickerVariantsProps): ReactNode {
  const { t } = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const { stickerState, stickerOriginalUri, stickerExtractedUri } = sticker;
  const { failure } = editor.extraction;
  const columnClasses = isSingleColumn ? 'w-full' : 'flex-1';

  function renderOption(variant: StickerVariant, fileName: string | null): ReactNode {
    if (fileName === null) return null;
    return (
      <View className={columnClasses}>
        <StickerOption
          label={t(`presets.sticker.${variant}`)}
          fileName={fileName}
          isSelected={stickerState === variant}
          onPress={() => editor.selectVariant(variant)}
        />
      </View>
    );
  }

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('presets.sticker.title')}
        className={isSingleColumn ? 'gap-2' : 'flex-row gap-2'}
      >
        {renderOption('original', stickerOriginalUri)}
        {renderOption('extracted', stickerExtractedUri)}
        {stickerOriginalUri !== null && stickerExtractedUri === null && (
          <View className={columnClasses}>
            <ExtractionTile originalName={stickerOriginalUri} extraction={editor.extraction} />
          </View>
        )}
      </View>
      {failure !== null && failure !== 'canceled' && (
        <Text variant="detail" tone="muted" className="px-1">
          {t(`presets.extraction.failure.${failure}`)}
        </Text>
      )}
    </>
  );
}
