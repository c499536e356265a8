import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { DenseText } from './Text';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastCardProps {
  message: string;
  isError: boolean;
  action: ToastAction | undefined;
  /** The first card pushes the column of toasts to the bottom of the screen. */
  isFirst: boolean;
  onDismiss: () => void;
}

/** Toasts form a column instead of HeroUI's stack, so that the Undo of each stays reachable. */
export function ToastCard({ message, isError, action, isFirst, onDismiss }: ToastCardProps): ReactNode {
  function handleActionPress(): void {
    action?.onPress();
    onDismiss();
  }

  return (
    <View
      role="alert"
      style={{ marginTop: isFirst ? 'auto' : 8, pointerEvents: action ? 'auto' : 'none' }}
      className="min-h-14 w-full max-w-152 flex-row flex-wrap content-center items-center justify-end gap-x-3 self-center rounded-3xl bg-foreground py-1.5 pr-2 pl-5"
    >
      {isError && <Icon icon={CircleAlert} color="background" />}
      <DenseText tone="background" className="grow basis-1/2 py-1.5">
        {message}
      </DenseText>
      {action && (
        <Pressable
          role="button"
          onPress={handleActionPress}
          className="min-h-11 max-w-full justify-center rounded-3xl bg-background px-4 active:opacity-60"
        >
          <DenseText size="sm" className="text-center font-semibold">
            {action.label}
          </DenseText>
        </Pressable>
      )}
    </View>
  );
}
