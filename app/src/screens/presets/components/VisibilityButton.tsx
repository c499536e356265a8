import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/Icon';

interface VisibilityButtonProps {
  name: string;
  isHidden?: boolean;
  onPress: () => void;
}

export function VisibilityButton({ name, isHidden, onPress }: VisibilityButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={isHidden ? t('presets.show', { name }) : t('presets.hide', { name })}
      onPress={onPress}
      className="size-11 items-center justify-center rounded-full active:bg-default"
    >
      <Icon icon={isHidden ? EyeOff : Eye} color={isHidden ? 'muted' : 'accent'} />
    </Pressable>
  );
}
