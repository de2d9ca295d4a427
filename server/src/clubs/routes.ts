import {
  clubDetailSchema,
  clubSearchQuerySchema,
  idParamsSchema,
  slotGridQuerySchema,
} from '@tanteo/contract';

import type { RouteModule } from '../http/types';
import { getSlotGrid } from '../slots/getSlotGrid';
import { getClubDetail } from './getClub';
import { searchClubs } from './searchClubs';

// Search and the grid return long lists with no private field. The contract's types check them,
// and they skip the cost of a response schema.
export const clubRoutes: RouteModule = async (server, dependencies) => {
  const { storage } = dependencies;

  server.get('/clubs', { schema: { querystring: clubSearchQuerySchema } }, ({ query }) =>
    searchClubs(storage, query),
  );

  server.get(
    '/clubs/:id',
    { schema: { params: idParamsSchema, response: { 200: clubDetailSchema } } },
    ({ params }) => getClubDetail(storage, params.id),
  );

  server.get(
    '/clubs/:id/slots',
    { schema: { params: idParamsSchema, querystring: slotGridQuerySchema } },
    ({ params, query }) => getSlotGrid(dependencies, params.id, query.from),
  );
};
