import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RecordDraft } from '@/schemas/draft.schema';
import type { CoffeeRecord, DrinkValues, RecordPhoto } from '@/schemas/record.schema';

import type { LocalDate } from './time.types';
import type { FileFormat } from './transfer.types';

export type TabParamList = {
  Home: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type RecordFormSource =
  /** A new record on `date` (today when omitted), prefilled with `drink` when given. */
  | { mode: 'create'; date?: LocalDate; drink?: DrinkValues }
  | { mode: 'edit'; record: CoffeeRecord }
  /** The stored draft of a form that was open when the system killed the app. */
  | { mode: 'restore'; draft: RecordDraft };

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Day: { date: LocalDate };
  /** The decorator returns its result by setting `decoratorResult` on the route with `formRouteKey`. */
  Record: RecordFormSource & { decoratorResult?: RecordPhoto };
  Decorator: RecordPhoto & { photoUri: string; formRouteKey: string };
  ShareCard: { record: CoffeeRecord };
  Caffeine: undefined;
  History: undefined;
  Goal: undefined;
  Bedtime: undefined;
  Budget: undefined;
  CupSize: undefined;
  VolumeUnit: undefined;
  Currency: undefined;
  WeekStart: undefined;
  Presets: undefined;
  PresetEditor: { presetId?: string };
  Appearance: undefined;
  Language: undefined;
  Privacy: undefined;
  Export: { format: FileFormat };
  Import: { format: FileFormat; uri: string; name: string };
  UnreadableData: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's documented augmentation.
    interface RootParamList extends StackParamList {}
  }
}
