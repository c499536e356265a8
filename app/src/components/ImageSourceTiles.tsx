import { useThemeColor } from 'heroui-native/hooks';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useServices } from '@/contexts/useServices';
import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';
import { IMAGE_SOURCES } from '@/hooks/useImagePermissions';
import type { ImagePickerState } from '@/hooks/useImagePicker';
import type { ImageSourceKind } from '@/types/media.types';

import { ActionTile } from './ActionTile';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Notice } from './Notice';
import { Text } from './Text';

const SOURCE_ICONS = { camera: Camera, library: ImageIcon };

interface ImageSourceTilesProps {
  /** The result of `useImagePicker`. */
  picker: ImagePickerState;
  onPick: (source: ImageSourceKind) => void;
}

/** The Camera and Library tiles. A denied source is disabled, above a notice that links to system settings. */
export function ImageSourceTiles({ picker, onPick }: ImageSourceTilesProps): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const isSingleColumn = useIsSingleColumn();
  const accentColor = useThemeColor('accent');
  const { deniedSources, activeSource } = picker;
  const deniedKey = deniedSources.length > 1 ? 'both' : deniedSources[0];

  return (
    <View className="gap-2">
      <View className={isSingleColumn ? 'gap-2' : 'flex-row gap-2'}>
        {IMAGE_SOURCES.map((source) => (
          <ActionTile
            key={source}
            className={isSingleColumn ? 'flex-none' : undefined}
            aria-busy={source === activeSource}
            disabled={activeSource !== null || deniedSources.includes(source)}
            onPress={() => onPick(source)}
          >
            {source === activeSource ? (
              <ActivityIndicator aria-hidden color={accentColor} className="size-9" />
            ) : (
              <IconDisc icon={SOURCE_ICONS[source]} />
            )}
            <Text variant="label" className="text-center">
              {t(`photo.${source}`)}
            </Text>
          </ActionTile>
        ))}
      </View>
      {deniedKey !== undefined && (
        <Notice message={t(`photo.denied.${deniedKey}`)}>
          <Button
            variant="tertiary"
            label={t('photo.openSettings')}
            onPress={openSystemSettings}
            className="max-w-full"
          />
        </Notice>
      )}
    </View>
  );
}
