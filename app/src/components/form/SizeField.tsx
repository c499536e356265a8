import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/contexts/useSettings';
import type { VolumeUnit } from '@/schemas/settings.schema';

import { SliderField, type SliderRange } from './SliderField';
import type { TextFieldProps } from './TextField';

const SLIDER_RANGES: Record<VolumeUnit, SliderRange> = {
  ml: { min: 10, max: 800, step: 10 },
  flOz: { min: 0.5, max: 32, step: 0.5 },
};

/** A cup size in the user's volume unit. */
export function SizeField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { volumeUnit } = useSettings();
  return <SliderField unit={t(`units.${volumeUnit}`)} range={SLIDER_RANGES[volumeUnit]} {...props} />;
}
