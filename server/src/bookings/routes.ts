import {
  bookingListSchema,
  bookingRequestSchema,
  bookingSchema,
  idParamsSchema,
} from '@tanteo/contract';

import { createAccountHook } from '../auth/authentication';
import type { RouteModule } from '../http/types';
import { cancelOwnBooking, createBooking } from './playerBookings';
import { listBookings } from './readBookings';

const MAX_LISTED_BOOKING_COUNT = 500;

export const bookingRoutes: RouteModule = async (server, dependencies) => {
  const { bookings } = dependencies.storage;
  server.addHook('preParsing', createAccountHook(dependencies));

  server.get(
    '/bookings',
    { schema: { response: { 200: bookingListSchema } } },
    async ({ account }) => ({
      bookings: await listBookings(bookings, { userId: account.id }, MAX_LISTED_BOOKING_COUNT),
    }),
  );

  server.post(
    '/bookings',
    {
      schema: { body: bookingRequestSchema, response: { 200: bookingSchema, 201: bookingSchema } },
    },
    async ({ account, body }, reply) => {
      const { booking, isCreated } = await createBooking(dependencies, account.id, body);
      return reply.status(isCreated ? 201 : 200).send(booking);
    },
  );

  server.post(
    '/bookings/:id/cancel',
    { schema: { params: idParamsSchema, response: { 200: bookingSchema } } },
    ({ account, params }) => cancelOwnBooking(dependencies, account.id, params.id),
  );
};
