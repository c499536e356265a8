import type { ReactNode } from 'react';

export function BedtimeScreen(): ReactNode {
  return null;
}
