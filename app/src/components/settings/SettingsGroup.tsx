import { ListGroup } from 'heroui-native/list-group';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

export function RowSeparator(): ReactNode {
  return <View className="mx-4 h-px bg-separator" />;
}

/** A card of rows with a separator between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <ListGroup className="p-0">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <RowSeparator />}
          {row}
        </Fragment>
      ))}
    </ListGroup>
  );
}

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      <Text role="heading" aria-level={2} variant="detail" tone="muted" className="px-4">
        {title}
      </Text>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
