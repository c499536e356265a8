import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useServices } from '@/contexts/useServices';
import { useNowMs } from '@/contexts/useSystem';
import { useCountLabels } from '@/hooks/useCountLabels';
import { useLogSummary } from '@/hooks/useLogSummary';
import { useUnreadableValues } from '@/hooks/useUnreadableValues';
import { isRecentExport } from '@/services/sharing/exportFile.service';

interface DeleteAllDialogProps {
  onExport: () => void;
  onDelete: () => void;
  onClose: () => void;
}

/** The first of the two questions. It names what will go and offers an export. */
export function DeleteAllDialog({ onExport, onDelete, onClose }: DeleteAllDialogProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const nowMs = useNowMs();
  const summary = useLogSummary();
  const getCountLabels = useCountLabels();
  const hasUnreadableValues = useUnreadableValues().length > 0;
  const [hasRecentExport] = useState(() =>
    files.exports.listFileNames().some((name) => isRecentExport(name, nowMs)),
  );

  const paragraphs = [
    summary ? t('backup.deleteAll.description', getCountLabels(summary)) : t('backup.counting'),
    hasUnreadableValues && t('backup.deleteAll.unreadableData'),
    hasRecentExport && t('backup.deleteAll.recentExport'),
  ];

  return (
    <Dialog
      title={t('backup.deleteAll.confirmTitle')}
      description={paragraphs.filter(Boolean).join('\n\n')}
      onClose={onClose}
    >
      <Button label={t('backup.deleteAll.exportFirst')} onPress={onExport} />
      <Button variant="danger" label={t('common.delete')} isDisabled={!summary} onPress={onDelete} />
      <Button variant="tertiary" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
