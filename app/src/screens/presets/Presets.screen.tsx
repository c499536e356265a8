import type { ReactNode } from 'react';

export function PresetsScreen(): ReactNode {
  return null;
}
