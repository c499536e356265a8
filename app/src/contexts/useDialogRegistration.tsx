import { type Dispatch, type ReactNode, type SetStateAction, useEffect, useState } from 'react';
import { View } from 'react-native';

import { createRequiredContext } from './createRequiredContext';

const [DialogCountContext, useSetDialogCount] =
  createRequiredContext<Dispatch<SetStateAction<number>>>('DialogCountContext');

/** Hides `children` from screen readers while a dialog is open. Only iOS honors a dialog's modal flag. */
export function DialogBackground({ children }: { children: ReactNode }): ReactNode {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext value={setDialogCount}>
      <View collapsable={false} aria-hidden={dialogCount > 0} className="flex-1">
        {children}
      </View>
    </DialogCountContext>
  );
}

/** Counts the caller as an open dialog while it is mounted. */
export function useDialogRegistration(): void {
  const setDialogCount = useSetDialogCount();
  useEffect(() => {
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, [setDialogCount]);
}
