import {
  accountSchema,
  clubProfileSchema,
  courtListRequestSchema,
  courtListSchema,
  managedClubSchema,
  slotTemplateListSchema,
  transferRequestSchema,
} from '@tanteo/contract';

import { createManagerHook, getManagedClubId } from '../auth/authentication';
import type { RouteModule } from '../http/types';
import { getManagedClub, updateClubProfile } from './clubProfile';
import { replaceCourts, replaceSlotTemplates } from './clubSetup';
import { transferClub } from './ownership';

export const managerClubRoutes: RouteModule = async (server, dependencies) => {
  const { storage } = dependencies;
  server.addHook('preParsing', createManagerHook(dependencies));

  server.get('/club', { schema: { response: { 200: managedClubSchema } } }, ({ account }) =>
    getManagedClub(storage, getManagedClubId(account)),
  );

  server.put(
    '/club',
    { schema: { body: clubProfileSchema, response: { 200: managedClubSchema } } },
    ({ account, body }) => updateClubProfile(dependencies, account.id, body),
  );

  server.put(
    '/courts',
    { schema: { body: courtListRequestSchema, response: { 200: courtListSchema } } },
    async ({ account, body }) => ({
      courts: await replaceCourts(dependencies, account.id, body.courts),
    }),
  );

  server.put(
    '/slot-templates',
    { schema: { body: slotTemplateListSchema, response: { 200: slotTemplateListSchema } } },
    async ({ account, body }) => ({
      slotTemplates: await replaceSlotTemplates(storage, account.id, body.slotTemplates),
    }),
  );

  server.post(
    '/club/transfer',
    { schema: { body: transferRequestSchema, response: { 200: accountSchema } } },
    ({ account, body }) => transferClub(storage, account, body.email),
  );
};
