import {setTestPin} from '../../dev/test-shops.js';
import {ApprovalsService} from '../../src/staff/approvals.service.js';
import {createClient, createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';

const WRONG_PIN = '000000';
const server = setUpServer();
let owner, manager, bookseller;
beforeEach(async () => {
  owner = await createOwnerClient(server);
  manager = await createStaffClient(server, owner.shop, 'manager');
  bookseller = await createStaffClient(server, owner.shop, 'bookseller');
});

describe('PUT /staff/:id/pin', () => {
  it('lets a bookseller set their own PIN, which the list reports and does not reveal', async () => {
    await bookseller.put(`/staff/${bookseller.staff.id}/pin`, {pin: '135790'}).expect(200);

    const response = await owner.get('/staff');
    expect(response.body.items.filter(staff => staff.hasPin)).toEqual([{...bookseller.staff, hasPin: true}]);
  });

  it("refuses a bookseller who sets a manager's PIN", async () => {
    await bookseller.put(`/staff/${manager.staff.id}/pin`, {pin: '135790'}).expect(403);
  });

  it("refuses a manager who sets an owner's PIN", async () => {
    await manager.put(`/staff/${owner.staff.id}/pin`, {pin: '135790'}).expect(403);
  });

  it.each(['12345', '1234567', '12345a'])('refuses the PIN %s', async pin => {
    await owner.put(`/staff/${owner.staff.id}/pin`, {pin}).expect(400);
  });

  it('forgets the PIN of a bookseller who is promoted', async () => {
    const credentials = await setTestPin(server, bookseller.staff);

    await owner.patch(`/staff/${bookseller.staff.id}`, {role: 'owner'});

    expect((await manager.post('/auth/switch', credentials)).body.code).toBe('PIN_NOT_SET');
  });
});

describe('POST /auth/switch', () => {
  it("replaces the device's token with the other person's", async () => {
    const response = await owner.post('/auth/switch', await setTestPin(server, bookseller.staff));

    const session = await createClient(server, response.body).get('/auth/session');
    expect(session.body.staff.id).toBe(bookseller.staff.id);
    await owner.get('/auth/session').expect(401);
  });

  it('keeps the old token valid if the new one never arrives', async () => {
    await owner.post('/auth/switch', await setTestPin(server, bookseller.staff)).expect(200);

    await owner.get('/auth/session').expect(200);
  });

  it('checks only five of many simultaneous wrong PINs, then refuses the right one', async () => {
    const credentials = await setTestPin(server, manager.staff);

    const responses = await Promise.all(
      Array.from({length: 8}, () => bookseller.post('/auth/switch', {...credentials, pin: WRONG_PIN})),
    );

    expect(responses.filter(response => response.body.code === 'INVALID_PIN')).toHaveLength(5);
    expect((await bookseller.post('/auth/switch', credentials)).body.code).toBe('PIN_LOCKED');
  });

  it('accepts the PIN again when the lockout has ended', async () => {
    const credentials = await setTestPin(server, manager.staff);
    await server.dataSource.query("UPDATE staff_pin SET locked_until = now() - interval '1 second'");

    await bookseller.post('/auth/switch', credentials).expect(200);
  });

  it('refuses a deactivated person', async () => {
    const credentials = await setTestPin(server, bookseller.staff);
    await owner.patch(`/staff/${bookseller.staff.id}`, {active: false});

    await owner.post('/auth/switch', credentials).expect(404);
  });

  it("refuses another shop's person", async () => {
    const otherOwner = await createOwnerClient(server);

    await owner.post('/auth/switch', await setTestPin(server, otherOwner.staff)).expect(404);
  });
});

describe('ApprovalsService.resolveApprover', () => {
  const resolveApprover = (actor, approval?) =>
    server.app.get(ApprovalsService).resolveApprover(actor, approval, 'returns:approve');

  it('needs no approval from an actor with the permission', async () => {
    expect(await resolveApprover(manager)).toMatchObject({id: manager.staff.id});
  });

  it('requires an approval from any other actor', async () => {
    await expect(resolveApprover(bookseller)).rejects.toMatchObject({code: 'APPROVAL_REQUIRED'});
  });

  it('returns the manager whose PIN is given', async () => {
    const approval = await setTestPin(server, manager.staff);

    expect(await resolveApprover(bookseller, approval)).toMatchObject({id: manager.staff.id});
  });

  it("refuses a bookseller's PIN", async () => {
    const approval = await setTestPin(server, bookseller.staff);

    await expect(resolveApprover(bookseller, approval)).rejects.toMatchObject({code: 'NOT_PERMITTED'});
  });
});
