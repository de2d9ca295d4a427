import { transferClub } from '@tanteo/server/manager/ownership';
import { expect, test } from 'vitest';

import { buildDevServerOptions } from '../devServerOptions';
import { createMemoryServer } from '../memoryServer';
import { createEmptyClub } from './createEmptyClub';
import { seedSampleData } from './seedSampleData';
import { TEST_LOGINS } from './testLogins';

const SEARCH_URL = '/clubs?lat=40.42&lon=-3.70';

const getNow = () => new Date('2027-06-07T08:00:00Z');

test("seeds 20 clubs, with the test manager's nearest to central Madrid", async () => {
  const { server } = await createMemoryServer({ getNow, hasSampleData: true });

  const { clubs } = (await server.inject(SEARCH_URL)).json();

  expect(clubs).toHaveLength(20);
  expect(clubs[0].name).toBe('Pádel La Bandeja');
});

test('gives the test player an upcoming, a played and a cancelled booking', async () => {
  const { storage } = await createMemoryServer({ getNow, hasSampleData: true });
  const player = await storage.users.findOrCreate(TEST_LOGINS.player);

  expect(await storage.bookings.listDetails({ userId: player.id })).toMatchObject([
    { start: new Date('2027-06-09T19:00:00Z'), status: 'confirmed' },
    { start: new Date('2027-06-02T19:00:00Z'), status: 'confirmed' },
    { start: new Date('2027-05-26T19:00:00Z'), cancelledBy: 'club' },
  ]);
});

test('adds nothing when run again', async () => {
  const { storage, mailer } = await createMemoryServer({ getNow, hasSampleData: true });
  const previousBookings = await storage.bookings.listDetails({});

  await seedSampleData(buildDevServerOptions({ storage, mailer, getNow }));

  expect(await storage.bookings.listDetails({})).toEqual(previousBookings);
});

test('adds no club to storage that has a real one', async () => {
  const { server, storage, mailer } = await createMemoryServer({ getNow });
  await createEmptyClub(storage, { name: 'Centro', managerEmail: 'marta@clubs.test' });

  await seedSampleData(buildDevServerOptions({ storage, mailer, getNow }));

  expect((await server.inject(SEARCH_URL)).json().clubs).toMatchObject([{ name: 'Centro' }]);
});

test('does not duplicate a club that its manager has transferred', async () => {
  const { server, storage, mailer } = await createMemoryServer({ getNow, hasSampleData: true });
  const manager = await storage.users.findOrCreate(TEST_LOGINS.manager);
  await transferClub(storage, manager, TEST_LOGINS.secondPlayer);

  await seedSampleData(buildDevServerOptions({ storage, mailer, getNow }));

  expect((await server.inject(SEARCH_URL)).json().clubs).toHaveLength(20);
});
