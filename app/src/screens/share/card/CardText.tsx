import type { ReactNode } from 'react';
import { Platform, Text, type TextStyle } from 'react-native';

import { fitFontSize, LINE_HEIGHT_RATIO, type TextBox } from '@/lib/layout/fontFit';

const FONT_FAMILIES = {
  sans: undefined,
  serif: Platform.OS === 'ios' ? 'ui-serif' : 'serif',
  monospace: Platform.OS === 'ios' ? 'ui-monospace' : 'monospace',
};

const VARIANT_STYLES = {
  regular: {},
  bold: { fontWeight: 'bold' },
  overline: { fontWeight: 'bold', letterSpacing: 1.2, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export interface CardTextProps {
  color: string;
  /** A font size, or the box that the font size is fitted to. */
  size: number | TextBox;
  font?: keyof typeof FONT_FAMILIES;
  variant?: keyof typeof VARIANT_STYLES;
  className?: string;
  children: string;
}

/** The card is a picture, so its text follows neither the system font size nor the app's appearance. */
export function CardText({
  color,
  size,
  font = 'sans',
  variant = 'regular',
  className,
  children,
}: CardTextProps): ReactNode {
  const fontSize = typeof size === 'number' ? size : fitFontSize(children, size);
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  return (
    <Text
      allowFontScaling={false}
      className={className}
      style={[{ color, fontFamily: FONT_FAMILIES[font], fontSize, lineHeight }, VARIANT_STYLES[variant]]}
    >
      {children}
    </Text>
  );
}
