import { Surface } from 'heroui-native/surface';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionCardProps {
  title: string;
  /** A 44-point control beside the title. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** A card with a heading. */
export function SectionCard({ title, trailing, children }: SectionCardProps): ReactNode {
  return (
    <Surface className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-3">
        <Text role="heading" aria-level={2} variant="strong" className="grow basis-1/3">
          {title}
        </Text>
        {trailing && <View className="-my-2.5 max-w-full">{trailing}</View>}
      </View>
      {children}
    </Surface>
  );
}
