import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { AmountFields } from '@/components/form/AmountFields';
import { DrinkNameField } from '@/components/form/DrinkNameField';
import { HeaderButton } from '@/components/HeaderButton';
import { Text } from '@/components/Text';
import { useIssueScroll } from '@/hooks/useIssueScroll';
import { MainLayout } from '@/layouts/Main.layout';
import type { StackScreenProps } from '@/types/navigation.types';

import { DeletePresetButton } from './components/DeletePresetButton';
import { StickerSlot } from './components/StickerSlot';
import { usePresetEditor } from './hooks/usePresetEditor';

export function PresetEditorScreen({ route }: StackScreenProps<'PresetEditor'>): ReactNode {
  const { t } = useTranslation();
  const { scrollViewRef, handleTopSectionLayout, scrollToIssue } = useIssueScroll(['name']);
  const { preset, draft, issues, upload, ...editor } = usePresetEditor(route.params.presetId, scrollToIssue);
  const isNew = route.params.presetId === undefined;

  return (
    <MainLayout
      kind="editor"
      title={isNew ? t('presets.add') : t('presets.editTitle')}
      headerAction={
        <HeaderButton label={t('common.save')} isDisabled={upload.isBusy} onPress={editor.saveDraft} />
      }
      scrollViewRef={scrollViewRef}
    >
      <View onLayout={handleTopSectionLayout} className="gap-3">
        <DrinkNameField
          placeholder={t('presets.namePlaceholder')}
          value={draft.name}
          issue={issues.name}
          onChangeText={(name) => editor.editDraft({ name })}
        />
        <StickerSlot preset={preset} editor={editor.sticker} upload={upload} />
      </View>
      <AmountFields draft={draft} issues={issues} onEdit={editor.editDraft} />
      <Text variant="detail" tone="muted" className="px-1">
        {t('presets.valuesHint')}
      </Text>
      {preset.builtIn && (
        <Text variant="detail" tone="muted" className="px-1">
          {t('presets.typicalValues')}
        </Text>
      )}
      {editor.canResetValues && (
        <Button
          variant="tertiary"
          icon={RotateCcw}
          label={t('presets.resetValues')}
          onPress={editor.resetValues}
        />
      )}
      {!preset.builtIn && !isNew && <DeletePresetButton preset={preset} onDeleted={editor.closeEditor} />}
    </MainLayout>
  );
}
