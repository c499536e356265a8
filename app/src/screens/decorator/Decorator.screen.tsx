import type { ReactNode } from 'react';

export function DecoratorScreen(): ReactNode {
  return null;
}
