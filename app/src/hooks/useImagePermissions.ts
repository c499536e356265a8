import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/useServices';
import type { ImageSourceKind } from '@/types/media.types';

export const IMAGE_SOURCES: readonly ImageSourceKind[] = ['camera', 'library'];

interface ImagePermissions {
  deniedSources: ImageSourceKind[];
  reportRefusal: (source: ImageSourceKind) => void;
}

/** The camera and library permissions, read again on every return to the foreground. */
export function useImagePermissions(): ImagePermissions {
  const { imagePicker } = useServices();
  // After a first refusal Android still reports `undetermined`, because it would prompt again.
  const [refusedSources, setRefusedSources] = useState<ImageSourceKind[]>([]);
  const { data: statuses, refetch } = useQuery({
    queryKey: ['imagePermissions'],
    queryFn: async () => ({
      camera: await imagePicker.getPermissionStatus('camera'),
      library: await imagePicker.getPermissionStatus('library'),
    }),
    staleTime: 0,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  function isDenied(source: ImageSourceKind): boolean {
    const status = statuses?.[source];
    return status === 'denied' || (status !== 'granted' && refusedSources.includes(source));
  }

  function reportRefusal(source: ImageSourceKind): void {
    setRefusedSources((sources) => [...sources, source]);
    void refetch();
  }

  return { deniedSources: IMAGE_SOURCES.filter(isDenied), reportRefusal };
}
