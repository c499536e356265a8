import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconDisc } from '@/components/Icon';
import { RowGroup } from '@/components/settings/SettingsGroup';
import { Text } from '@/components/Text';
import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';

interface PrivacySectionProps {
  icon: LucideIcon;
  title: string;
  description: string;
  /** A row below the text. */
  children?: ReactNode;
}

export function PrivacySection({ icon, title, description, children }: PrivacySectionProps): ReactNode {
  const isSingleColumn = useIsSingleColumn();
  return (
    <RowGroup>
      <View className="gap-2 p-4">
        <View className="flex-row items-center gap-3">
          {!isSingleColumn && <IconDisc icon={icon} />}
          <Text role="heading" aria-level={2} variant="strong" className="flex-1">
            {title}
          </Text>
        </View>
        <Text variant="detail" tone="muted">
          {description}
        </Text>
      </View>
      {children}
    </RowGroup>
  );
}
