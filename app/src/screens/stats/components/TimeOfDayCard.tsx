import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AxisLabels } from '@/components/chart/AxisLabels';
import { Bars } from '@/components/chart/Bars';
import { ChartCanvas } from '@/components/chart/ChartCanvas';
import { Metric } from '@/components/Metric';
import { SectionCard } from '@/components/SectionCard';
import { useSystemSettings } from '@/contexts/useSystem';
import { useEffectiveWidth } from '@/hooks/useEffectiveWidth';
import { useFormatter } from '@/hooks/useFormatter';
import { countCupsByHour } from '@/lib/stats/patterns';
import type { CoffeeRecord } from '@/schemas/record.schema';

const PLOT_HEIGHT = 72;
const AXIS_HOURS = [6, 12, 18];
const NARROW_AXIS_HOURS = [6, 18];
const DAY_PARTS = [
  { name: 'morning', icon: Sunrise, startHour: 6, endHour: 12 },
  { name: 'afternoon', icon: Sun, startHour: 12, endHour: 18 },
  { name: 'evening', icon: Sunset, startHour: 18, endHour: 24 },
  { name: 'night', icon: Moon, startHour: 0, endHour: 6 },
] as const;

export function TimeOfDayCard({ records }: { records: readonly CoffeeRecord[] }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const isNarrow = useEffectiveWidth() < 340;
  const axisHours = isNarrow ? NARROW_AXIS_HOURS : AXIS_HOURS;
  const cupCounts = countCupsByHour(records, useSystemSettings().timeZone);
  const formatHour = (hour: number): string => formatTime(`${String(hour).padStart(2, '0')}:00`);
  const readings = cupCounts.flatMap((count, hour) =>
    count === 0 ? [] : `${formatHour(hour)}, ${t('common.cupCount', { count })}`,
  );

  return (
    <SectionCard title={t('stats.timeOfDay.title')}>
      <View accessible role="img" aria-label={readings.join('; ')} className="gap-1.5">
        <ChartCanvas
          height={PLOT_HEIGHT}
          renderPlot={(width) => (
            <Bars bars={cupCounts.map((value) => ({ value }))} width={width} height={PLOT_HEIGHT} />
          )}
        />
        <AxisLabels labels={axisHours.map((hour) => ({ text: formatHour(hour), fraction: hour / 24 }))} />
      </View>
      <View className="flex-row flex-wrap gap-y-3">
        {DAY_PARTS.map(({ name, icon, startHour, endHour }) => {
          const count = cupCounts.slice(startHour, endHour).reduce((sum, cupCount) => sum + cupCount, 0);
          return (
            <View key={name} className={isNarrow ? 'w-full' : 'w-1/2'}>
              <Metric
                icon={icon}
                label={t(`stats.timeOfDay.${name}`)}
                values={[t('common.cupCount', { count })]}
              />
            </View>
          );
        })}
      </View>
    </SectionCard>
  );
}
