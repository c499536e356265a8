import { Surface } from 'heroui-native/surface';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEffectiveWidth, useIsSingleColumn } from '@/hooks/useEffectiveWidth';

import { Icon } from './Icon';
import { Text, type Tone } from './Text';

const CHANGE_ICONS = { increase: ArrowUpRight, decrease: ArrowDownRight, none: Equal };

/** A difference from an earlier value. It has no color, because neither direction is better. */
export interface StatChange {
  direction: keyof typeof CHANGE_ICONS;
  text: string;
  /** Announced in place of `text`. */
  accessibleText: string;
}

interface StatTileProps {
  title: string;
  /** One line each. */
  values: string[];
  footnotes?: string[];
  changes?: StatChange[];
  tone?: Tone;
}

/** A full-width character, such as ￥, counts as two. */
function getDisplayLength(text: string): number {
  return text.length + (text.match(/[\u3000-\uffef]/g)?.length ?? 0);
}

function ChangeBadge({ direction, text }: StatChange): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-0.5 rounded-xl bg-surface-secondary py-1 pr-2 pl-1.5">
      <Icon icon={CHANGE_ICONS[direction]} size={14} />
      <Text variant="footnote" className="shrink">
        {text}
      </Text>
    </View>
  );
}

/** Lays out its tiles in two columns, or in one under large text. */
export function StatTileGrid({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

/** A title, a large value and footnotes, announced as one element. */
export function StatTile({ title, values, footnotes = [], changes = [], tone }: StatTileProps): ReactNode {
  const isSingleColumn = useIsSingleColumn();
  const isNarrow = useEffectiveWidth() < 375;
  const maxLargeValueLength = isNarrow ? 8 : 10;
  const valueVariant = values.some((value) => getDisplayLength(value) > maxLargeValueLength)
    ? 'heading'
    : 'title';
  const changeTexts = changes.map(({ accessibleText }) => accessibleText);

  return (
    <Surface
      accessible
      role="group"
      aria-label={[title, ...values, ...footnotes, ...changeTexts].join(', ')}
      className={isSingleColumn ? 'w-full gap-0.5' : 'grow basis-2/5 gap-0.5'}
    >
      <Text variant="label">{title}</Text>
      {values.map((value) => (
        <Text key={value} variant={valueVariant} tone={tone}>
          {value}
        </Text>
      ))}
      {footnotes.map((footnote) => (
        <Text key={footnote} variant="footnote" tone="muted">
          {footnote}
        </Text>
      ))}
      {changes.length > 0 && (
        <View className="mt-auto flex-row flex-wrap gap-1 pt-1.5">
          {changes.map((change) => (
            <ChangeBadge key={change.text} {...change} />
          ))}
        </View>
      )}
    </Surface>
  );
}
