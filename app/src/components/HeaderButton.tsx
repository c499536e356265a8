import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { useEffectiveWidth } from '@/hooks/useEffectiveWidth';

import { Button, IconButton } from './Button';

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A screen's Save or Done. It drops its visible label when the title needs the width. */
export function HeaderButton(props: HeaderButtonProps): ReactNode {
  const isNarrow = useEffectiveWidth() < 340;
  return isNarrow ? (
    <IconButton icon={Check} variant="primary" {...props} />
  ) : (
    <Button icon={Check} className="min-h-11 px-4" {...props} />
  );
}
