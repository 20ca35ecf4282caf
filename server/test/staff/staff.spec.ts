import {once} from 'node:events';
import {io} from 'socket.io-client';
import {createClient, createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server);
});

function buildStaffBody(fields = {}) {
  return {email: `${crypto.randomUUID()}@example.com`, name: 'Ada', role: 'bookseller', ...fields};
}

function connectSocket(token) {
  const socket = io(server.url, {transports: ['websocket'], auth: {token}, forceNew: true, reconnection: false});
  onTestFinished(() => void socket.close());
  return socket;
}

describe('POST /staff', () => {
  it('lets the new person sign in, whatever the case of their address', async () => {
    await owner.post('/staff', buildStaffBody({email: ' Ada@Example.com '})).expect(201);
    const visitor = createClient(server);

    await visitor.post('/auth/start', {email: 'ada@example.com'});
    const code = server.mailCatcher.getSignInCode('ada@example.com');
    const response = await visitor.post('/auth/verify', {email: 'ada@example.com', code});

    expect(response.body).toMatchObject({staff: {role: 'bookseller'}, shop: {id: owner.shop.id}});
  });

  it('returns 409 for an address in use', async () => {
    const response = await owner.post('/staff', buildStaffBody({email: owner.staff.email}));

    expect(response.body).toMatchObject({statusCode: 409, code: 'DUPLICATE_STAFF_EMAIL'});
  });

  it.each([
    ['bookseller', 201],
    ['manager', 403],
    ['owner', 403],
  ])('answers a manager who adds a %s with %i', async (role, expectedStatus) => {
    const manager = await createStaffClient(server, owner.shop, 'manager');

    await manager.post('/staff', buildStaffBody({role})).expect(expectedStatus);
  });
});

describe('PATCH /staff/:id', () => {
  it('applies a new role to an open session', async () => {
    const manager = await createStaffClient(server, owner.shop, 'manager');

    await owner.patch(`/staff/${manager.staff.id}`, {role: 'bookseller'}).expect(200);

    await manager.post('/staff', buildStaffBody()).expect(403);
  });

  it('refuses a manager who promotes a bookseller', async () => {
    const manager = await createStaffClient(server, owner.shop, 'manager');
    const {staff} = await createStaffClient(server, owner.shop, 'bookseller');

    await manager.patch(`/staff/${staff.id}`, {role: 'manager'}).expect(403);
  });

  it('refuses a manager who demotes an owner', async () => {
    const manager = await createStaffClient(server, owner.shop, 'manager');

    await manager.patch(`/staff/${owner.staff.id}`, {role: 'bookseller'}).expect(403);
  });

  it.each([{active: false}, {role: 'manager'}])('refuses %o for the last owner', async body => {
    const response = await owner.patch(`/staff/${owner.staff.id}`, body);

    expect(response.body.code).toBe('LAST_OWNER');
  });

  it('keeps one owner when two deactivate each other at once', async () => {
    const secondOwner = await createStaffClient(server, owner.shop, 'owner');

    const responses = await Promise.all([
      owner.patch(`/staff/${secondOwner.staff.id}`, {active: false}),
      secondOwner.patch(`/staff/${owner.staff.id}`, {active: false}),
    ]);

    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });

  it('ends sessions on deactivation, and reactivation does not restore them', async () => {
    const bookseller = await createStaffClient(server, owner.shop, 'bookseller');

    await owner.patch(`/staff/${bookseller.staff.id}`, {active: false});
    await owner.patch(`/staff/${bookseller.staff.id}`, {active: true});

    await bookseller.get('/auth/session').expect(401);
  });
});

describe('live updates', () => {
  it("closes a deactivated person's socket", async () => {
    const bookseller = await createStaffClient(server, owner.shop, 'bookseller');
    const socket = connectSocket(bookseller.token);
    await once(socket, 'connect');
    const disconnection = once(socket, 'disconnect');

    await owner.patch(`/staff/${bookseller.staff.id}`, {active: false});

    expect((await disconnection)[0]).toBe('io server disconnect');
  });

  it('refuses a socket with an unknown token', async () => {
    const [error] = await once(connectSocket('unknown'), 'connect_error');

    expect(error.message).toMatch(/auth\.token/);
  });

  it("sends a shop its own changes and no other shop's", async () => {
    const otherOwner = await createOwnerClient(server);
    const socket = connectSocket(owner.token);
    await once(socket, 'connect');
    const firstChange = once(socket, 'changed');

    await otherOwner.post('/titles', {title: 'Emma', priceMinor: 100});
    await owner.post('/staff', buildStaffBody());

    expect((await firstChange)[0]).toEqual(['Staff']);
  });
});
