import { Surface } from 'heroui-native/surface';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/Button';
import { DenseText } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { capitalizeFirstLetter } from '@/lib/locale/formatter';

import { useCalendarMonth } from '../hooks/useCalendarMonth';
import { MonthGrid } from './MonthGrid';

const MIN_SWIPE_DISTANCE = 30;

export function MonthCalendar(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { range, isCurrentMonth, shiftMonth, showCurrentMonth } = useCalendarMonth();
  const title = capitalizeFirstLetter(formatDate(range.startDate, 'monthWithYear'));
  useAnnouncement(title, { isSilentOnMount: true });

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-16, 16])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) shiftMonth(translationX < 0 ? 1 : -1);
    });

  return (
    <Surface className="px-2 pt-1.5 pb-2">
      <View className="flex-row items-center pl-3">
        <DenseText role="heading" aria-level={2} className="flex-1 font-bold">
          {title}
        </DenseText>
        {!isCurrentMonth && (
          <IconButton
            icon={CalendarCheck}
            variant="ghost"
            label={t('home.currentMonth')}
            onPress={showCurrentMonth}
          />
        )}
        <IconButton
          icon={ChevronLeft}
          variant="ghost"
          label={t('home.previousMonth')}
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          icon={ChevronRight}
          variant="ghost"
          label={t('home.nextMonth')}
          onPress={() => shiftMonth(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <MonthGrid range={range} />
        </View>
      </GestureDetector>
    </Surface>
  );
}
