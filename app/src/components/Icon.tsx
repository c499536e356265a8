import { useThemeColor } from 'heroui-native/hooks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from './Text';

export type IconColor = Tone | 'accent-foreground' | 'danger-foreground';

interface IconProps {
  icon: LucideIcon;
  color?: IconColor;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon in a theme color. */
export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  strokeWidth = 2,
}: IconProps): ReactNode {
  return <Glyph aria-hidden color={useThemeColor(color)} size={size} strokeWidth={strokeWidth} />;
}

/** An accent icon on a tinted disc. */
export function IconDisc({ icon }: { icon: LucideIcon }): ReactNode {
  return (
    <View className="size-9 items-center justify-center rounded-full bg-accent-soft">
      <Icon icon={icon} color="accent" size={18} />
    </View>
  );
}
