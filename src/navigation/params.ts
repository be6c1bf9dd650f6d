import type { NavigatorScreenParams } from '@react-navigation/native';

import type { DescribedPosition } from '@/lib/stays/place-label';
import type { CalendarRange } from '@/lib/time/calendar-day';
import type { StaysView } from '@/screens/stays/StaysViewControl';

export type TabParams = {
  Map: undefined;
  /** With no range, History follows today. */
  History: { range?: CalendarRange } | undefined;
  Stays: { view: StaysView } | undefined;
  Routes: undefined;
};

export type StackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Place: { position: DescribedPosition; venueName?: string };
  Nearby: { position: DescribedPosition };
  StreetView: { position: DescribedPosition };
  PinPicker: undefined;
  Route: { id: number };
  Settings: undefined;
  NamedPlaces: undefined;
  Services: undefined;
  Privacy: undefined;
  Import: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
