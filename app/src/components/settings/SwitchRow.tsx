import { ListGroup } from 'heroui-native/list-group';
import { Switch } from 'heroui-native/switch';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowLabel } from './RowLabel';

interface SwitchRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

/** The whole row is the control, so the switch inside it only shows the state. */
export function SwitchRow({ label, description, isSelected, onChange }: SwitchRowProps): ReactNode {
  return (
    <ListGroup.Item
      role="switch"
      aria-checked={isSelected}
      onPress={() => onChange(!isSelected)}
      className="min-h-13 py-3 active:bg-surface-secondary"
    >
      <RowLabel label={label} description={description} />
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Switch isSelected={isSelected} role="none" tabIndex={-1} />
      </View>
    </ListGroup.Item>
  );
}
