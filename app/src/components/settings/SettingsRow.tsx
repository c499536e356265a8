import { ListGroup } from 'heroui-native/list-group';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';

import { Icon } from '../Icon';
import { Text } from '../Text';

interface SettingsRowProps {
  icon: LucideIcon;
  title: string;
  onPress: () => void;
  value?: string;
  description?: string;
  /** Decorative content in place of `value`. */
  trailing?: ReactNode;
  tone?: 'foreground' | 'danger';
}

export function SettingsRow({
  icon,
  title,
  onPress,
  value,
  description,
  trailing,
  tone,
}: SettingsRowProps): ReactNode {
  const isSingleColumn = useIsSingleColumn();
  return (
    <ListGroup.Item
      role="button"
      aria-label={[title, value, description].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className="min-h-13 py-3 active:bg-surface-secondary"
    >
      {!isSingleColumn && <Icon icon={icon} color={tone} />}
      <ListGroup.ItemContent>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text tone={tone} className="max-w-full font-medium">
            {title}
          </Text>
          {value !== undefined && (
            <Text tone="muted" className="max-w-full">
              {value}
            </Text>
          )}
          {trailing}
        </View>
        {description !== undefined && (
          <Text variant="detail" tone="muted">
            {description}
          </Text>
        )}
      </ListGroup.ItemContent>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </ListGroup.Item>
  );
}
