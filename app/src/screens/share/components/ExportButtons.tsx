import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';

interface ExportButtonsProps {
  isDisabled: boolean;
  onSave: () => void;
  onShare: () => void;
}

export function ExportButtons({ isDisabled, onSave, onShare }: ExportButtonsProps): ReactNode {
  const { t } = useTranslation();
  const commonProps = { isDisabled, className: 'max-w-full min-w-2/5 grow' };
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="tertiary" label={t('share.saveToPhotos')} onPress={onSave} {...commonProps} />
      <Button icon={Share} label={t('common.share')} onPress={onShare} {...commonProps} />
    </View>
  );
}
