import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { useServices } from '@/contexts/useServices';

interface LocalImageProps extends Omit<ImageProps, 'source'> {
  /** A bundled asset, or the name of a file in the document directory. */
  source: number | string;
}

/** Decorative unless given `alt`. It skips the disk cache, where a deleted photo would leave a copy. */
export function LocalImage({ source, alt = '', ...props }: LocalImageProps): ReactNode {
  const { files } = useServices();
  return (
    <Image
      source={typeof source === 'string' ? { uri: files.documents.getUri(source) } : source}
      cachePolicy="memory"
      accessibilityLabel={alt}
      {...props}
    />
  );
}
