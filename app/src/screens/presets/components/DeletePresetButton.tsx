import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useConfirm } from '@/contexts/useConfirm';
import { useServices } from '@/contexts/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { useTryWrite } from '@/hooks/useTryWrite';
import type { Preset } from '@/schemas/preset.schema';
import { deletePreset } from '@/services/presets/preset.service';

export function DeletePresetButton({
  preset,
  onDeleted,
}: {
  preset: Preset;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirm();
  const showToast = useShowToast();
  const tryWrite = useTryWrite();

  async function handlePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('presets.deleteTitle'),
      description: t('presets.deleteDescription', { name: preset.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !tryWrite(() => deletePreset(services, preset.id))) return;
    showToast({ message: t('record.deleted', { name: preset.name }) });
    onDeleted();
  }

  return <Button variant="danger-soft" icon={Trash} label={t('common.delete')} onPress={handlePress} />;
}
