import { Button as HeroButton } from 'heroui-native/button';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';

import { Icon, type IconColor } from './Icon';

const ICON_COLORS = {
  primary: 'accent-foreground',
  tertiary: 'foreground',
  ghost: 'foreground',
  danger: 'danger-foreground',
  'danger-soft': 'danger',
} satisfies Record<string, IconColor>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
  className?: string;
}

/** A pill button that grows with its label. Under large text the label takes the icon's width too. */
export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled,
  className,
}: ButtonProps): ReactNode {
  const isSingleColumn = useIsSingleColumn();
  return (
    <HeroButton
      variant={variant}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      className={cn('h-auto min-h-12 py-2', isSingleColumn ? 'px-3' : 'px-5', className)}
    >
      {icon && !isSingleColumn && <Icon icon={icon} color={ICON_COLORS[variant]} />}
      <HeroButton.Label
        className={cn('shrink text-center font-semibold', isSingleColumn && 'tracking-tight')}
      >
        {label}
      </HeroButton.Label>
    </HeroButton>
  );
}

/** A round button whose `label` is only announced. */
export function IconButton({
  label,
  onPress,
  icon,
  variant = 'tertiary',
  isDisabled,
  className,
}: ButtonProps & { icon: LucideIcon }): ReactNode {
  return (
    <HeroButton
      isIconOnly
      aria-label={label}
      variant={variant}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      className={cn('size-11', className)}
    >
      <Icon icon={icon} color={ICON_COLORS[variant]} size={22} />
    </HeroButton>
  );
}
