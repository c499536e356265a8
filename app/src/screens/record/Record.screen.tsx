import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountFields } from '@/components/form/AmountFields';
import { DrinkNameField } from '@/components/form/DrinkNameField';
import { TextField } from '@/components/form/TextField';
import { HeaderButton } from '@/components/HeaderButton';
import { useIssueScroll } from '@/hooks/useIssueScroll';
import { MainLayout } from '@/layouts/Main.layout';
import type { StackScreenProps } from '@/types/navigation.types';

import { CaffeineImpact } from './components/CaffeineImpact';
import { PhotoField } from './components/PhotoField';
import { PresetChips } from './components/PresetChips';
import { StoredRecordActions } from './components/StoredRecordActions';
import { TimeField } from './components/TimeField';
import { useRecordForm } from './hooks/useRecordForm';
import { useRecordPhoto } from './hooks/useRecordPhoto';

export function RecordScreen({ route }: StackScreenProps<'Record'>): ReactNode {
  const { t } = useTranslation();
  const { scrollViewRef, handleTopSectionLayout, scrollToIssue } = useIssueScroll([
    'drinkName',
    'consumedAt',
  ]);
  const { draft, issues, ...form } = useRecordForm(route.params, scrollToIssue);
  const photoEditor = useRecordPhoto(draft, form.editDraft);
  const isPickingPhoto = photoEditor.picker.activeSource !== null;

  return (
    <MainLayout
      kind="editor"
      title={draft.storedRecord ? t('record.editTitle') : t('common.addRecord')}
      headerAction={
        <HeaderButton label={t('common.save')} isDisabled={isPickingPhoto} onPress={form.saveDraft} />
      }
      scrollViewRef={scrollViewRef}
    >
      <View onLayout={handleTopSectionLayout} className="-mx-4 gap-3 px-4">
        <PresetChips selectedPresetId={draft.presetId} onSelect={form.applyPreset} />
        <DrinkNameField
          placeholder={t('record.drinkNamePlaceholder')}
          value={draft.drinkName}
          issue={issues.drinkName}
          onChangeText={(drinkName) => form.editDraft({ drinkName, hasPresetName: false })}
        />
        <TimeField consumedAt={draft.consumedAt} issue={issues.consumedAt} onChange={form.editDraft} />
      </View>
      <AmountFields draft={draft} issues={issues} onEdit={form.editAmounts} />
      <CaffeineImpact draft={draft} />
      <TextField
        multiline
        label={t('record.notes')}
        placeholder={t('record.notesPlaceholder')}
        value={draft.notes}
        issue={issues.notes}
        onChangeText={(notes) => form.editDraft({ notes })}
      />
      <PhotoField photo={draft} editor={photoEditor} onExpand={() => scrollViewRef.current?.scrollToEnd()} />
      {draft.storedRecord && (
        <StoredRecordActions
          storedRecord={draft.storedRecord}
          validateDraft={form.validateDraft}
          onDeleted={form.closeForm}
        />
      )}
    </MainLayout>
  );
}
