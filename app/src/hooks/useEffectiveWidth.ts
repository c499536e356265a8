import { useWindowDimensions } from 'react-native';

import { useSystemSettings } from '@/contexts/useSystem';

/** Equals `--container-content` in global.css. */
const MAX_CONTENT_WIDTH = 640;

/** The content width divided by the system font scale. Layouts stack their columns when it is small. */
export function useEffectiveWidth(): number {
  const { width } = useWindowDimensions();
  const { fontScale } = useSystemSettings();
  return Math.min(width, MAX_CONTENT_WIDTH) / fontScale;
}

/** True when large text leaves room for only one column of text. */
export function useIsSingleColumn(): boolean {
  return useEffectiveWidth() < 290;
}
