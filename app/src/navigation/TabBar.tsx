import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { DenseText } from '@/components/Text';
import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';

const TABS = [
  { routeName: 'Home', icon: CalendarDays, titleKey: 'home.title' },
  { routeName: 'Stats', icon: ChartColumn, titleKey: 'stats.title' },
  { routeName: 'Settings', icon: Settings, titleKey: 'settings.title' },
] as const;

/** The surface starts below the bar's top edge, so the raised button stays inside the bar's touch area. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const minWidthClass = useIsSingleColumn() ? 'min-w-11' : 'min-w-16';
  const activeRouteName = state.routeNames[state.index];

  return (
    <View className="-mt-3" style={{ paddingBottom: Math.max(insets.bottom, 8) }}>
      <View className="absolute inset-x-0 top-3 bottom-0 rounded-t-3xl border-t border-separator bg-surface" />
      <View className="w-full max-w-content flex-row gap-1 self-center pr-4 pl-1">
        <View role="tablist" className="mt-3 flex-1 flex-row">
          {TABS.map(({ routeName, icon, titleKey }) => {
            const isActive = routeName === activeRouteName;
            const tone = isActive ? 'foreground' : 'muted';
            return (
              <Pressable
                key={routeName}
                role="tab"
                aria-selected={isActive}
                onPress={() => navigation.navigate(routeName)}
                className={`${minWidthClass} grow items-center gap-0.5 pt-2.5 active:opacity-60`}
              >
                <Icon icon={icon} color={tone} size={28} strokeWidth={isActive ? 2.25 : 1.75} />
                <DenseText size="xs" tone={tone} className={`${minWidthClass} text-center font-medium`}>
                  {t(titleKey)}
                </DenseText>
              </Pressable>
            );
          })}
        </View>
        <Pressable
          role="button"
          aria-label={t('common.addRecord')}
          onPress={() => navigation.navigate('Record', { mode: 'create' })}
          className="size-16 items-center justify-center rounded-full bg-accent active:bg-accent-hover"
        >
          <Icon icon={Plus} color="accent-foreground" size={30} />
        </Pressable>
      </View>
    </View>
  );
}
