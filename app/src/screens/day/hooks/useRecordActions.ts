import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/components/Text';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useLogCup } from '@/hooks/useLogCup';
import type { CoffeeRecord } from '@/schemas/record.schema';

export interface RecordAction {
  name: string;
  label: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress: () => void;
}

export function useRecordActions(record: CoffeeRecord): RecordAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logCup = useLogCup();
  const deleteRecord = useDeleteRecord();

  return [
    { name: 'logAgain', label: t('record.logAgain'), icon: Repeat, onPress: () => logCup(record) },
    {
      name: 'shareCard',
      label: t('record.shareCard'),
      icon: Share,
      onPress: () => navigation.navigate('ShareCard', { record }),
    },
    {
      name: 'delete',
      label: t('common.delete'),
      icon: Trash,
      tone: 'danger',
      onPress: () => deleteRecord(record),
    },
  ];
}
