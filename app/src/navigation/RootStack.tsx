import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { StackParamList } from '@/types/navigation.types';

import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParamList>();

/** `getComponent` keeps a screen's modules from being evaluated until the screen is first opened. */
export function RootStack(): ReactNode {
  return (
    // A full-screen back swipe would take the gestures of swipeable rows, sliders and stickers.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Day" getComponent={() => require('@/screens/day/Day.screen').DayScreen} />
      <Stack.Screen
        name="Record"
        getComponent={() => require('@/screens/record/Record.screen').RecordScreen}
      />
      <Stack.Screen name="Goal" getComponent={() => require('@/screens/settings/Goal.screen').GoalScreen} />
      <Stack.Screen
        name="CupSize"
        getComponent={() => require('@/screens/settings/CupSize.screen').CupSizeScreen}
      />
      <Stack.Screen
        name="VolumeUnit"
        getComponent={() => require('@/screens/settings/VolumeUnit.screen').VolumeUnitScreen}
      />
      <Stack.Screen
        name="Currency"
        getComponent={() => require('@/screens/settings/Currency.screen').CurrencyScreen}
      />
      <Stack.Screen
        name="WeekStart"
        getComponent={() => require('@/screens/settings/WeekStart.screen').WeekStartScreen}
      />
      <Stack.Screen
        name="Appearance"
        getComponent={() => require('@/screens/settings/Appearance.screen').AppearanceScreen}
      />
      <Stack.Screen
        name="Language"
        getComponent={() => require('@/screens/settings/Language.screen').LanguageScreen}
      />
      <Stack.Screen
        name="UnreadableData"
        getComponent={() => require('@/screens/unreadable/UnreadableData.screen').UnreadableDataScreen}
      />
      <Stack.Screen
        name="Decorator"
        // The canvas reaches the screen's edge, where iOS's back swipe would take a sticker's drag.
        options={{ gestureEnabled: false }}
        getComponent={() => require('@/screens/decorator/Decorator.screen').DecoratorScreen}
      />
      <Stack.Screen
        name="ShareCard"
        getComponent={() => require('@/screens/share/ShareCard.screen').ShareCardScreen}
      />
      <Stack.Screen
        name="Caffeine"
        getComponent={() => require('@/screens/caffeine/Caffeine.screen').CaffeineScreen}
      />
      <Stack.Screen
        name="History"
        getComponent={() => require('@/screens/history/History.screen').HistoryScreen}
      />
      <Stack.Screen
        name="Bedtime"
        getComponent={() => require('@/screens/settings/Bedtime.screen').BedtimeScreen}
      />
      <Stack.Screen
        name="Budget"
        getComponent={() => require('@/screens/settings/Budget.screen').BudgetScreen}
      />
      <Stack.Screen
        name="Presets"
        getComponent={() => require('@/screens/presets/Presets.screen').PresetsScreen}
      />
      <Stack.Screen
        name="PresetEditor"
        getComponent={() => require('@/screens/presets/PresetEditor.screen').PresetEditorScreen}
      />
      <Stack.Screen
        name="Privacy"
        getComponent={() => require('@/screens/privacy/Privacy.screen').PrivacyScreen}
      />
      <Stack.Screen name="Export" getComponent={() => require('@/screens/data/Export.screen').ExportScreen} />
      <Stack.Screen name="Import" getComponent={() => require('@/screens/data/Import.screen').ImportScreen} />
    </Stack.Navigator>
  );
}
