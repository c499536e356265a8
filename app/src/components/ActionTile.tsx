import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface ActionTileProps extends Omit<PressableProps, 'children'> {
  children: ReactNode;
}

/** One of a row of equally wide tiles, each a picture over a label. */
export function ActionTile({ className, ...props }: ActionTileProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={cn(
        'flex-1 items-center justify-center gap-1.5 rounded-3xl bg-surface p-3 active:opacity-60 disabled:opacity-50',
        className,
      )}
      {...props}
    />
  );
}
