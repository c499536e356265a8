import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, IconDisc } from './Icon';
import { Text, type Tone } from './Text';

interface MetricContentProps {
  icon: LucideIcon;
  label: string;
  /** One line each. */
  values: string[];
  tone?: Tone;
  /** Leaves the icon's width to the text. */
  isIconHidden?: boolean;
}

interface MetricProps extends MetricContentProps {
  orientation?: 'row' | 'column';
}

function MetricContent({ icon, label, values, tone, isIconHidden, orientation }: MetricProps): ReactNode {
  return (
    <>
      {!isIconHidden && <IconDisc icon={icon} />}
      <View className={orientation === 'column' ? 'items-center' : 'shrink'}>
        {values.map((value) => (
          <Text key={value} variant="heading" tone={tone} className="leading-tight">
            {value}
          </Text>
        ))}
        <Text variant="overline" tone="muted">
          {label}
        </Text>
      </View>
    </>
  );
}

function getAccessibleName({ label, values }: MetricContentProps): string {
  return [label, ...values].join(', ');
}

/** An icon disc with a bold value over a small capital label, announced as one element. */
export function Metric(props: MetricProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={getAccessibleName(props)}
      className={props.orientation === 'column' ? 'items-center gap-1.5' : 'flex-row items-center gap-2.5'}
    >
      <MetricContent {...props} />
    </View>
  );
}

/** A metric that opens a screen. */
export function MetricButton({ onPress, ...props }: MetricContentProps & { onPress: () => void }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={getAccessibleName(props)}
      onPress={() => onPress()}
      className="-my-0.75 -mr-2 min-h-11 flex-row items-center gap-2.5 active:opacity-60"
    >
      <MetricContent {...props} />
      <View className="-ml-2">
        <Icon icon={ChevronRight} color="muted" size={16} />
      </View>
    </Pressable>
  );
}
