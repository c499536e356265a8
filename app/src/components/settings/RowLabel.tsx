import { ListGroup } from 'heroui-native/list-group';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';

import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';

import { Text } from '../Text';

export function RowLabel({ label, description }: { label: string; description?: string }): ReactNode {
  const isSingleColumn = useIsSingleColumn();
  return (
    <ListGroup.ItemContent>
      <Text className={cn('font-medium', isSingleColumn && 'tracking-tight')}>{label}</Text>
      {description !== undefined && (
        <Text variant="detail" tone="muted">
          {description}
        </Text>
      )}
    </ListGroup.ItemContent>
  );
}
