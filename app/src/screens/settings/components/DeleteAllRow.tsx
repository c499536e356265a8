import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/settings/SettingsRow';
import { useServices } from '@/contexts/useServices';
import { useFinalConfirm } from '@/hooks/useFinalConfirm';
import { useShowToast } from '@/hooks/useShowToast';
import { runCatching } from '@/lib/result';
import { deleteAllData } from '@/services/backup/reset.service';

import { DeleteAllDialog } from './DeleteAllDialog';

export function DeleteAllRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const requestFinalConfirmation = useFinalConfirm();
  const showToast = useShowToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openExport(): void {
    setIsDialogOpen(false);
    navigation.navigate('Export', { format: 'json' });
  }

  async function confirmDeletion(): Promise<void> {
    setIsDialogOpen(false);
    const isConfirmed = await requestFinalConfirmation({
      title: t('backup.deleteAll.finalTitle'),
      description: t('backup.deleteAll.finalDescription'),
      confirmLabel: t('backup.deleteAll.finalAction'),
    });
    if (!isConfirmed) return;
    const { ok } = runCatching(() => deleteAllData(services));
    showToast({ message: t(ok ? 'backup.deleteAll.done' : 'backup.deleteAll.failed'), isError: !ok });
  }

  return (
    <>
      <SettingsRow
        icon={Trash}
        tone="danger"
        title={t('backup.deleteAll.title')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteAllDialog
          onExport={openExport}
          onDelete={confirmDeletion}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
