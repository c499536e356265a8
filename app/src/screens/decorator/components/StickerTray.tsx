import { Surface } from 'heroui-native/surface';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocalImage } from '@/components/LocalImage';
import { SegmentedControl } from '@/components/SegmentedControl';

import type { Sticker, StickerCatalog } from '../hooks/useStickerCatalog';

const GROUPS = ['decorations', 'drinks'] as const;
const STICKER_SIZE = 56;
const ROW_HEIGHT = 64;
const MIN_TALL_WINDOW_HEIGHT = 740;
const MIN_WIDE_WINDOW_WIDTH = 560;

interface StickerTrayProps {
  catalog: StickerCatalog;
  onSelect: (sticker: Sticker) => void;
}

/** The panel at the bottom of the decorator. It extends under the home indicator. */
export function StickerTray({ catalog, onSelect }: StickerTrayProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('decorations');
  const columnCount = width < MIN_WIDE_WINDOW_WIDTH ? 5 : 8;
  // The cut-off row shows that the tray scrolls.
  const visibleRowCount = height < MIN_TALL_WINDOW_HEIGHT ? 1.5 : 2.5;

  return (
    <Surface className="gap-2 rounded-b-none px-4 pt-3 pb-0">
      <SegmentedControl
        options={GROUPS.map((value) => ({ value, label: t(`decorator.tabs.${value}`) }))}
        value={group}
        onChange={setGroup}
      />
      <ScrollView
        key={group}
        style={{ height: visibleRowCount * ROW_HEIGHT }}
        contentContainerClassName="flex-row flex-wrap"
        contentContainerStyle={{ paddingBottom: insets.bottom + 8 }}
      >
        {catalog[group].map((sticker) => (
          <Pressable
            key={sticker.id}
            role="button"
            aria-label={t('decorator.addSticker', { name: sticker.name })}
            onPress={() => onSelect(sticker)}
            className="items-center justify-center rounded-2xl active:bg-surface-secondary"
            style={{ width: `${100 / columnCount}%`, height: ROW_HEIGHT }}
          >
            <LocalImage
              source={sticker.source}
              contentFit="contain"
              enforceEarlyResizing
              style={{ width: STICKER_SIZE, height: STICKER_SIZE }}
            />
          </Pressable>
        ))}
      </ScrollView>
    </Surface>
  );
}
