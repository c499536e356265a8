import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Image } from 'react-native';

import { useServices } from '@/contexts/useServices';
import type { Size } from '@/types/geometry.types';

function readImageSize(uri: string): Promise<Size> {
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject);
  });
}

/** The pixel size of a stored image. On Android, expo-image's `onLoad` reports the downsampled size instead. */
export function useImageSize(fileName: string | null): UseQueryResult<Size> {
  const { documents } = useServices().files;
  return useQuery({
    queryKey: ['imageSize', fileName],
    queryFn: fileName === null ? skipToken : () => readImageSize(documents.getUri(fileName)),
  });
}
