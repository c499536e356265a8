import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmContext, type ConfirmOptions } from '@/contexts/useConfirm';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const requestConfirmation = useCallback((options: ConfirmOptions): Promise<boolean> => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  function resolveRequest(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          key={request.title}
          title={request.title}
          description={request.description}
          onClose={() => resolveRequest(false)}
        >
          <Button
            variant={request.isDestructive ? 'danger' : 'primary'}
            label={request.confirmLabel}
            onPress={() => resolveRequest(true)}
          />
          <Button
            variant="tertiary"
            label={request.cancelLabel ?? t('common.cancel')}
            onPress={() => resolveRequest(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}
