import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import type { CalendarDate } from '@/models/calendarDate';

export type TabParamList = {
  Rack: undefined;
  /** `date` scrolls the list to that section. */
  All: { date: CalendarDate } | undefined;
  Worn: undefined;
};

export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<
  TabParamList,
  Name
>;
