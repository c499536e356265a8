import { useTranslation } from 'react-i18next';

import { roundLevelMg } from '@/lib/caffeine/bedtime';

import { useFormatter } from './useFormatter';

/** Returns a function that writes a caffeine level as an estimate: "≈ 31 mg". */
export function useFormatLevel(): (levelMg: number) => string {
  const { t } = useTranslation();
  const { formatCaffeine } = useFormatter();
  return (levelMg) => t('caffeine.estimate', { amount: formatCaffeine(roundLevelMg(levelMg)) });
}
