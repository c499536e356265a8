import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/Icon';
import { DenseText } from '@/components/Text';

import type { RecordAction } from '../hooks/useRecordActions';

/** Includes the gap to the left of the button. */
export const SWIPE_ACTION_WIDTH = 88;

export function SwipeAction({ action, onPress }: { action: RecordAction; onPress: () => void }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="ml-1.5 flex-1 items-center justify-center gap-1 rounded-3xl bg-surface active:opacity-60"
    >
      <Icon icon={action.icon} color={action.tone} />
      <DenseText size="xs" tone={action.tone} className="text-center font-medium">
        {action.label}
      </DenseText>
    </Pressable>
  );
}
