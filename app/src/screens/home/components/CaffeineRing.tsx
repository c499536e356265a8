import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GOAL_TONES } from '@/components/goalTones';
import { DenseText, MAX_DENSE_FONT_SCALE } from '@/components/Text';
import { useSettings } from '@/contexts/useSettings';
import { useSystemSettings } from '@/contexts/useSystem';
import { useFormatter } from '@/hooks/useFormatter';
import { getGoalPercent, getGoalStatus } from '@/lib/caffeine/goal';
import { clampNumber } from '@/lib/layout/geometry';

const DIAMETER = 144;
const STROKE_WIDTH = 15;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
/** The ring is open at the bottom, so it needs less than its diameter in height. */
const HEIGHT = 132;
const START_DEGREES = 135;
const SWEEP_DEGREES = 270;

function getArcPoint(degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${DIAMETER / 2 + RADIUS * Math.cos(radians)} ${DIAMETER / 2 + RADIUS * Math.sin(radians)}`;
}

function Arc({ fraction, color }: { fraction: number; color: string }): ReactNode {
  const sweep = SWEEP_DEGREES * Math.min(fraction, 1);
  const largeArcFlag = sweep > 180 ? 1 : 0;
  const path = `M ${getArcPoint(START_DEGREES)} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${getArcPoint(START_DEGREES + sweep)}`;
  return <Path d={path} fill="none" stroke={color} strokeWidth={STROKE_WIDTH} strokeLinecap="round" />;
}

export function CaffeineRing({ caffeineMg }: { caffeineMg: number }): ReactNode {
  const { t } = useTranslation();
  const { formatCaffeine, formatNumber, formatPercent } = useFormatter();
  const goalMg = useSettings().dailyCaffeineGoalMg;
  const scale = clampNumber(useSystemSettings().fontScale, 1, MAX_DENSE_FONT_SCALE);
  const status = getGoalStatus(caffeineMg, goalMg);
  const tone = GOAL_TONES[status];
  const [trackColor, fillColor] = useThemeColor(['default', tone]);

  const caffeine = formatNumber(caffeineMg);
  const goal = formatCaffeine(goalMg);
  const percent = formatPercent(getGoalPercent(caffeineMg, goalMg));
  const statusText = status === 'under' ? null : t(`home.ring.${status}`);
  const label = [t('home.ring.label', { caffeine, goal, percent }), statusText].filter(Boolean).join(', ');

  return (
    <View accessible role="img" aria-label={label} style={{ width: DIAMETER * scale }}>
      <View>
        <Svg width={DIAMETER * scale} height={HEIGHT * scale} viewBox={`0 0 ${DIAMETER} ${HEIGHT}`}>
          <Arc fraction={1} color={trackColor} />
          {caffeineMg > 0 && <Arc fraction={caffeineMg / goalMg} color={fillColor} />}
        </Svg>
        <View className="absolute inset-0 items-center justify-center pt-1">
          <DenseText size={caffeine.length > 3 ? '3xl' : '4xl'} className="font-bold tracking-tight">
            {caffeine}
          </DenseText>
          <DenseText size="sm" tone="muted">{` / ${goal} `}</DenseText>
        </View>
        <DenseText
          size="sm"
          tone={status === 'under' ? 'foreground' : tone}
          className="absolute inset-x-0 bottom-1 text-center font-bold"
        >
          {percent}
        </DenseText>
      </View>
      {statusText !== null && (
        <DenseText size="xs" tone={tone} className="text-center font-semibold">
          {statusText}
        </DenseText>
      )}
    </View>
  );
}
