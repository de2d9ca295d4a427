import type { CourtSlot } from '../../domain/booking/types';
import { BookingConfirmScreen } from '../../screens/courts/BookingConfirmScreen';
import { ClubDetailScreen } from '../../screens/courts/ClubDetailScreen';
import { CompareScreen } from '../../screens/courts/CompareScreen';
import { MyBookingsScreen } from '../../screens/courts/MyBookingsScreen';
import { Stack } from '../Stack';

export type CourtRouteParams = {
  Compare: { clubIds: string[] };
  ClubDetail: { clubId: string };
  BookingConfirm: CourtSlot;
  MyBookings: undefined;
};

export const courtRoutes = (
  <>
    <Stack.Screen name="Compare" component={CompareScreen} />
    <Stack.Screen name="ClubDetail" component={ClubDetailScreen} />
    <Stack.Screen name="BookingConfirm" component={BookingConfirmScreen} />
    <Stack.Screen name="MyBookings" component={MyBookingsScreen} />
  </>
);
