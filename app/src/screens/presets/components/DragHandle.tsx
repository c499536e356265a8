import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/components/Icon';

/** Hidden from screen readers and keyboards, which cannot drag. They reorder with `MoveButtons`. */
export function DragHandle(): ReactNode {
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      testID="drag-handle"
      onPressIn={startDrag}
      className="min-h-11 w-11 items-center justify-center self-stretch active:opacity-60"
    >
      <Icon icon={GripVertical} color="muted" size={22} />
    </Pressable>
  );
}
