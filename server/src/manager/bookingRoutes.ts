import {
  blockRequestSchema,
  clubBookingSchema,
  clubCancellationRequestSchema,
  clubDayQuerySchema,
  clubDaySchema,
  idParamsSchema,
} from '@tanteo/contract';

import { createManagerHook, getManagedClubId } from '../auth/authentication';
import type { RouteModule } from '../http/types';
import { cancelClubBooking, createBlock, getClubDay, releaseBlock } from './clubBookings';

export const managerBookingRoutes: RouteModule = async (server, dependencies) => {
  server.addHook('preParsing', createManagerHook(dependencies));

  server.get(
    '/club/bookings',
    { schema: { querystring: clubDayQuerySchema, response: { 200: clubDaySchema } } },
    ({ account, query }) => getClubDay(dependencies, getManagedClubId(account), query.date),
  );

  server.post(
    '/club/bookings/:id/cancel',
    {
      schema: {
        params: idParamsSchema,
        body: clubCancellationRequestSchema,
        response: { 200: clubBookingSchema },
      },
    },
    ({ account, params, body }) =>
      cancelClubBooking(dependencies, getManagedClubId(account), params.id, body.reason),
  );

  server.post(
    '/club/blocks',
    { schema: { body: blockRequestSchema, response: { 201: clubBookingSchema } } },
    async ({ account, body }, reply) =>
      reply.status(201).send(await createBlock(dependencies, getManagedClubId(account), body)),
  );

  server.delete(
    '/club/blocks/:id',
    { schema: { params: idParamsSchema } },
    async ({ account, params }, reply) => {
      await releaseBlock(dependencies, getManagedClubId(account), params.id);
      return reply.status(204).send();
    },
  );
};
