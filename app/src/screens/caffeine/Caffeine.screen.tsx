import type { ReactNode } from 'react';

export function CaffeineScreen(): ReactNode {
  return null;
}
