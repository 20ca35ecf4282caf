import {createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';

const PATH = '/card-terminals/assignment';
const terminalId = '52500001';
const [firstTillId, secondTillId] = [crypto.randomUUID(), crypto.randomUUID()];

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server);
  await owner.put(PATH, {terminalId, tillId: firstTillId}).expect(200);
});

describe('card terminal assignment', () => {
  it('refuses a second till', async () => {
    const response = await owner.put(PATH, {terminalId, tillId: secondTillId}).expect(409);

    expect(response.body.code).toBe('TERMINAL_IN_USE');
  });

  it('accepts the same till again', async () => {
    await owner.put(PATH, {terminalId, tillId: firstTillId}).expect(200);
  });

  it('lets a manager move the terminal', async () => {
    const manager = await createStaffClient(server, owner.shop, 'manager');

    await manager.put(PATH, {terminalId, tillId: secondTillId, isMove: true}).expect(200);

    await owner.get(`${PATH}?terminalId=${terminalId}`).expect({tillId: secondTillId});
  });

  it('does not let a bookseller move the terminal', async () => {
    const bookseller = await createStaffClient(server, owner.shop, 'bookseller');

    await bookseller.put(PATH, {terminalId, tillId: secondTillId, isMove: true}).expect(403);
  });

  it('frees the terminal when its till releases it', async () => {
    await owner.delete(`${PATH}/${firstTillId}`).expect(200);

    await owner.put(PATH, {terminalId, tillId: secondTillId}).expect(200);
  });

  it('frees the terminal when its till takes another', async () => {
    await owner.put(PATH, {terminalId: '52500002', tillId: firstTillId}).expect(200);

    await owner.get(`${PATH}?terminalId=${terminalId}`).expect({tillId: null});
  });
});
