import { useToast } from 'heroui-native/toast';

import { type ToastAction, ToastCard } from '@/components/ToastCard';

import { announceMessage } from './useAnnouncement';

/** Also the length of the Undo window. */
const TOAST_DURATION_MS = 5000;

interface ToastOptions {
  /** Lets another screen hide the toast. */
  id?: string;
  message: string;
  isError?: boolean;
  action?: ToastAction;
  /** Called when the toast is gone, after `action.onPress` if that was pressed. */
  onHide?: () => void;
}

export function useShowToast(): (options: ToastOptions) => void {
  const { toast } = useToast();

  return ({ id: toastId, message, isError = false, action, onHide }) => {
    announceMessage(message);
    toast.show({
      id: toastId,
      duration: TOAST_DURATION_MS,
      onHide,
      component: ({ id, index, hide }) => (
        <ToastCard
          message={message}
          isError={isError}
          action={action}
          isFirst={index === 0}
          onDismiss={() => hide(id)}
        />
      ),
    });
  };
}
