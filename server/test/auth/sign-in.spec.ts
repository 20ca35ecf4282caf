import {createClient, createOwnerClient, setUpServer} from '../support/test-server.js';

const server = setUpServer();
let anonymous;
let email;
beforeEach(async () => {
  anonymous = createClient(server);
  email = (await createOwnerClient(server)).staff.email;
});

async function requestCode(address) {
  await anonymous.post('/auth/start', {email: address}).expect(200);
  return server.mailCatcher.getSignInCode(address.trim().toLowerCase());
}

function verifyCode(address, code) {
  return anonymous.post('/auth/verify', {email: address, code});
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

async function failFiveTimes(code) {
  for (let attempt = 0; attempt < 5; attempt++) await verifyCode(email, getWrongCode(code)).expect(401);
}

describe('sign-in', () => {
  it('exchanges the e-mailed code for a working token', async () => {
    const {body} = await verifyCode(email, await requestCode(email));

    const session = await createClient(server, body).get('/auth/session');

    expect(session.body.staff).toMatchObject({email, role: 'owner'});
  });

  it('ignores case and outer spaces in the address', async () => {
    const typedEmail = ` ${email.toUpperCase()} `;

    const response = await verifyCode(typedEmail, await requestCode(typedEmail));

    expect(response.status).toBe(200);
  });

  it('stores neither the code nor the token', async () => {
    const {body} = await verifyCode(email, await requestCode(email));
    const code = await requestCode(email);

    const rows = await server.dataSource.query(
      'SELECT code_hash AS hash FROM sign_in_code UNION SELECT token_hash FROM session',
    );

    expect(rows.filter(({hash}) => hash === code || hash.includes(body.token))).toEqual([]);
  });

  it('accepts a code only once', async () => {
    const code = await requestCode(email);
    await verifyCode(email, code).expect(200);

    expect((await verifyCode(email, code)).status).toBe(401);
  });

  it('returns 401 for a code older than 10 minutes', async () => {
    const code = await requestCode(email);
    await server.dataSource.query("UPDATE sign_in_code SET expires_at = expires_at - interval '10 minutes'");

    expect((await verifyCode(email, code)).status).toBe(401);
  });

  it('refuses even a new, correct code after five failures', async () => {
    await failFiveTimes(await requestCode(email));

    const response = await verifyCode(email, await requestCode(email));

    expect(response.body).toMatchObject({statusCode: 429, code: 'SIGN_IN_LOCKED'});
  });

  it('lifts the lock after 15 minutes', async () => {
    await failFiveTimes(await requestCode(email));
    await server.dataSource.query("UPDATE sign_in_code SET locked_until = locked_until - interval '15 minutes'");

    expect((await verifyCode(email, await requestCode(email))).status).toBe(200);
  });

  it('returns 403 for an address that is not staff, only after verification', async () => {
    const response = await verifyCode('stranger@example.com', await requestCode('stranger@example.com'));

    expect(response.body).toMatchObject({statusCode: 403, code: 'UNKNOWN_STAFF'});
  });

  it('limits the codes sent to one address', async () => {
    for (let attempt = 0; attempt < 10; attempt++) await requestCode(email);

    expect((await anonymous.post('/auth/start', {email})).status).toBe(429);
  });

  it('ends the session at sign-out', async () => {
    const owner = await createOwnerClient(server);

    await owner.delete('/auth/session').expect(200);

    expect((await owner.get('/shop')).status).toBe(401);
  });
});
