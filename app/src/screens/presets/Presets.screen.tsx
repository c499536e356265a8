import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/Button';
import { MainLayout } from '@/layouts/Main.layout';
import type { StackScreenProps } from '@/types/navigation.types';

import { PresetList } from './components/PresetList';

export function PresetsScreen({ navigation }: StackScreenProps<'Presets'>): ReactNode {
  const { t } = useTranslation();
  const [isReordering, setIsReordering] = useState(false);

  return (
    <MainLayout
      title={t('presets.title')}
      isScrollable={false}
      headerAction={
        <IconButton
          icon={isReordering ? Check : ArrowUpDown}
          variant={isReordering ? 'primary' : 'tertiary'}
          label={isReordering ? t('common.done') : t('presets.reorder')}
          onPress={() => setIsReordering(!isReordering)}
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t('presets.add')}
          onPress={() => navigation.navigate('PresetEditor', {})}
          className="max-w-full self-end"
        />
      }
    >
      <PresetList hasMoveButtons={isReordering} />
    </MainLayout>
  );
}
