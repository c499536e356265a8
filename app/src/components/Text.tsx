import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

export const MAX_DENSE_FONT_SCALE = 1.3;

const TONE_CLASSES = {
  foreground: 'text-foreground',
  background: 'text-background',
  muted: 'text-muted',
  accent: 'text-accent',
  warning: 'text-warning',
  danger: 'text-danger',
};

/** A text color. Each is also a theme color, so icons and charts take the same value. */
export type Tone = keyof typeof TONE_CLASSES;

const getTextClasses = tv(
  {
    variants: {
      variant: {
        title: 'text-2xl font-bold',
        heading: 'text-lg font-bold',
        strong: 'text-base font-semibold',
        body: 'text-base',
        label: 'text-sm font-semibold',
        detail: 'text-sm',
        footnote: 'text-xs',
        overline: 'text-xs font-semibold uppercase tracking-wider',
      },
      tone: TONE_CLASSES,
    },
    defaultVariants: { variant: 'body', tone: 'foreground' },
  },
  { twMerge: false },
);

const getDenseTextClasses = tv(
  {
    variants: {
      size: {
        xs: 'text-dense-xs',
        sm: 'text-dense-sm',
        base: 'text-dense-base',
        xl: 'text-dense-xl',
        '3xl': 'text-dense-3xl',
        '4xl': 'text-dense-4xl',
      },
      tone: TONE_CLASSES,
    },
    defaultVariants: { size: 'base', tone: 'foreground' },
  },
  { twMerge: false },
);

type TextProps = NativeTextProps & VariantProps<typeof getTextClasses>;
type DenseTextProps = NativeTextProps & VariantProps<typeof getDenseTextClasses>;

/** Size, weight and color come from `variant` and `tone`. `className` is for layout. */
export function Text({ variant, tone, className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="hangul-word"
      className={getTextClasses({ variant, tone, className })}
      {...props}
    />
  );
}

/** Text in a box that cannot grow, such as a calendar cell, a chart or a bar. It scales up to 130%. */
export function DenseText({ size, tone, className, ...props }: DenseTextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
      className={getDenseTextClasses({ size, tone, className })}
      {...props}
    />
  );
}
