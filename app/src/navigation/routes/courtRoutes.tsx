import { ClubDetailScreen } from '../../screens/courts/ClubDetailScreen';
import { CompareScreen } from '../../screens/courts/CompareScreen';
import { MyBookingsScreen } from '../../screens/courts/MyBookingsScreen';
import { Stack } from '../Stack';

export type CourtRouteParams = {
  Compare: { clubIds: string[] };
  ClubDetail: { clubId: string };
  MyBookings: undefined;
};

export const courtRoutes = (
  <>
    <Stack.Screen name="Compare" component={CompareScreen} />
    <Stack.Screen name="ClubDetail" component={ClubDetailScreen} />
    <Stack.Screen name="MyBookings" component={MyBookingsScreen} />
  </>
);
