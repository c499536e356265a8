import { ListGroup } from 'heroui-native/list-group';
import type { ReactNode } from 'react';

import { Text } from '../Text';

export function RowLabel({ label, description }: { label: string; description?: string }): ReactNode {
  return (
    <ListGroup.ItemContent>
      <Text className="font-medium">{label}</Text>
      {description !== undefined && (
        <Text variant="detail" tone="muted">
          {description}
        </Text>
      )}
    </ListGroup.ItemContent>
  );
}
