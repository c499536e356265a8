import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useLogCup } from '@/hooks/useLogCup';
import type { CoffeeRecord } from '@/schemas/record.schema';

interface StoredRecordActionsProps {
  storedRecord: CoffeeRecord;
  validateDraft: () => CoffeeRecord | null;
  onDeleted: () => void;
}

/** Share card and Log again use the values on the form. Delete and its Undo use the stored record. */
export function StoredRecordActions({
  storedRecord,
  validateDraft,
  onDeleted,
}: StoredRecordActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logCup = useLogCup();
  const deleteRecord = useDeleteRecord();

  function handleSharePress(): void {
    const record = validateDraft();
    if (record !== null) navigation.navigate('ShareCard', { record });
  }

  function handleLogAgainPress(): void {
    const record = validateDraft();
    if (record !== null) logCup(record);
  }

  async function handleDeletePress(): Promise<void> {
    if (await deleteRecord(storedRecord)) onDeleted();
  }

  return (
    <View className="mt-2 flex-row flex-wrap gap-2">
      {/* On the left, so that the second tap of a double tap misses the Undo of the toast that covers it. */}
      <Button
        variant="tertiary"
        icon={Repeat}
        label={t('record.logAgain')}
        onPress={handleLogAgainPress}
        className="max-w-full grow"
      />
      <Button
        variant="tertiary"
        icon={Share}
        label={t('record.shareCard')}
        onPress={handleSharePress}
        className="max-w-full grow"
      />
      <Button
        variant="danger-soft"
        icon={Trash}
        label={t('common.delete')}
        onPress={handleDeletePress}
        className="w-full"
      />
    </View>
  );
}
