import type { ReactNode } from 'react';

export function PresetEditorScreen(): ReactNode {
  return null;
}
