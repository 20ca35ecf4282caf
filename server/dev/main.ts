import {Shop} from '../src/shops/shop.entity.js';
import {getDatabaseUrl, migrateDatabase} from './databases.js';
import {DEMO_STAFF} from './demo/demo-staff.js';
import {seedDemoShop} from './demo/seed-demo-shop.js';
import {startDevServer} from './dev-server.js';

const DATABASE_URL = getDatabaseUrl();
await migrateDatabase(DATABASE_URL);
const server = await startDevServer({PORT: '3000', ...process.env, DATABASE_URL});

const isDemo = process.env.DECKLE_DEMO !== 'false';
if (isDemo && !(await server.dataSource.manager.exists(Shop))) {
  console.log('Seeding the demo shop…');
  await seedDemoShop(server);
}
server.mailCatcher.on('mail', ({to, subject}) => {
  if (subject.endsWith('Deckle code')) console.log(`Mail to ${to}: ${subject}`);
});

const logins = DEMO_STAFF.map(({email, pin}) => `${email} (PIN ${pin})`).join('\n          ');
console.log(`
App       ${process.env.PREVIEW_URL ?? 'npm run dev, from the repository root'}
API       ${server.url}
Website   ${server.url}/
Inbox     ${server.url}/dev/inbox
Sign in   ${isDemo ? logins : 'with any e-mail address'}
          The code appears here and in the inbox.
`);
