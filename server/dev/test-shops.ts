import {QueryFailedError} from 'typeorm';
import {SessionsService} from '../src/auth/sessions.service.js';
import {ROLE_LABELS, type Role} from '../src/domain/permissions.js';
import type {CreateShopBody} from '../src/shops/shops.schemas.js';
import {insertShop} from '../src/shops/shops.service.js';
import type {Actor} from '../src/auth/actor.js';
import type {Shop} from '../src/shops/shop.entity.js';
import {PinsService} from '../src/staff/pins.service.js';
import {Staff} from '../src/staff/staff.entity.js';
import type {DevServer} from './dev-server.js';

export interface TestSession extends Actor {
  token: string;
}

function createUniqueSuffix(): string {
  return crypto.randomUUID().slice(0, 8);
}

export async function createTestSession({app}: DevServer, {staff, shop}: Actor): Promise<TestSession> {
  return {staff, shop, token: await app.get(SessionsService).createSession(staff.email, staff.id)};
}

/** Creates a GBP shop with 20% tax, beside any that exist, and returns its owner's session. */
export async function createTestShop(server: DevServer, fields: Partial<CreateShopBody> = {}): Promise<TestSession> {
  const suffix = createUniqueSuffix();
  const body = {
    name: `Test Books ${suffix}`,
    currency: 'GBP',
    taxRatePct: 20,
    timeZone: 'Europe/London',
    ownerName: 'Test Owner',
    ...fields,
  };
  return createTestSession(server, await insertShop(server.dataSource.manager, body, `owner-${suffix}@example.com`));
}

export async function createTestStaff(server: DevServer, shop: Shop, role: Role): Promise<TestSession> {
  const {manager} = server.dataSource;
  const email = `${role}-${createUniqueSuffix()}@example.com`;
  const staff = await manager.save(
    manager.create(Staff, {shopId: shop.id, email, name: `Test ${ROLE_LABELS[role]}`, role}),
  );
  return createTestSession(server, {staff, shop});
}

export const TEST_PIN = '246810';

/** Gives `staff` the PIN `TEST_PIN`, and returns the `approval` field or switch body that goes with it. */
export async function setTestPin({app}: DevServer, staff: Staff): Promise<{staffId: string; pin: string}> {
  await app.get(PinsService).storePin(staff.id, TEST_PIN);
  return {staffId: staff.id, pin: TEST_PIN};
}

const DEADLOCK_SQLSTATE = '40P01';

/** Deletes every row except the record of migrations. Retries after a deadlock with a job or a request in flight. */
export async function deleteAllData(server: DevServer): Promise<void> {
  const tableNames = server.dataSource.entityMetadatas.map(entity => `"${entity.tableName}"`);
  try {
    await server.dataSource.query(`TRUNCATE ${tableNames.join(', ')} CASCADE`);
  } catch (error) {
    if (!(error instanceof QueryFailedError) || error.driverError.code !== DEADLOCK_SQLSTATE) throw error;
    await deleteAllData(server);
  }
}
