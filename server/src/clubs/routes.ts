import {
  clubDetailSchema,
  clubSearchQuerySchema,
  clubSearchResponseSchema,
  idParamsSchema,
  slotGridQuerySchema,
  slotGridSchema,
} from '@tanteo/contract';

import type { RouteModule } from '../http/types';
import { getSlotGrid } from '../slots/getSlotGrid';
import { getClub } from './getClub';
import { searchClubs } from './searchClubs';

export const clubRoutes: RouteModule = async (server, dependencies) => {
  const { storage } = dependencies;

  server.get(
    '/clubs',
    { schema: { querystring: clubSearchQuerySchema, response: { 200: clubSearchResponseSchema } } },
    ({ query }) => searchClubs(storage, query),
  );

  server.get(
    '/clubs/:id',
    { schema: { params: idParamsSchema, response: { 200: clubDetailSchema } } },
    async ({ params }) => ({
      ...(await getClub(storage.clubs, params.id)),
      courts: await storage.courts.listByClub(params.id),
    }),
  );

  server.get(
    '/clubs/:id/slots',
    {
      schema: {
        params: idParamsSchema,
        querystring: slotGridQuerySchema,
        response: { 200: slotGridSchema },
      },
    },
    ({ params, query }) => getSlotGrid(dependencies, params.id, query.from),
  );
};
