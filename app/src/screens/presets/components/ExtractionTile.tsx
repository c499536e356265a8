import { useThemeColor } from 'heroui-native/hooks';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Button } from '@/components/Button';
import { IconDisc } from '@/components/Icon';
import { Text } from '@/components/Text';

import type { Extraction } from '../hooks/useExtraction';

const getTileClasses = tv({
  base: 'grow items-center justify-center gap-2.5 rounded-3xl border-[1.5px] border-dashed border-border p-3',
});

interface ExtractionTileProps {
  originalName: string;
  extraction: Extraction;
}

/** Rendered while there is no cut-out: a button that starts the extraction, or its spinner with Cancel. */
export function ExtractionTile({ originalName, extraction }: ExtractionTileProps): ReactNode {
  const { t } = useTranslation();
  const accentColor = useThemeColor('accent');

  if (extraction.isExtracting) {
    return (
      <View className={getTileClasses()}>
        <ActivityIndicator
          accessible
          accessibilityLabel={t('presets.extraction.progress')}
          size="large"
          color={accentColor}
        />
        <Text aria-hidden variant="detail" tone="muted" className="text-center">
          {t('presets.extraction.progress')}
        </Text>
        <Button
          variant="tertiary"
          label={t('common.cancel')}
          onPress={extraction.cancelExtraction}
          className="min-h-11 max-w-full px-3"
        />
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      onPress={() => extraction.startExtraction(originalName)}
      className={getTileClasses({ className: 'active:opacity-60' })}
    >
      <IconDisc icon={Scissors} />
      <Text variant="label" className="text-center">
        {t('presets.extraction.title')}
      </Text>
    </Pressable>
  );
}
