import { createRequiredContext } from './createRequiredContext';

export interface ConfirmOptions {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** The function opens a dialog and resolves to true when the user confirms. */
export const [ConfirmContext, useConfirm] =
  createRequiredContext<(options: ConfirmOptions) => Promise<boolean>>('ConfirmContext');
