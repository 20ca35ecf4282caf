import {mkdirSync, openSync} from 'node:fs';
import {resolve} from 'node:path';
import {pathToFileURL} from 'node:url';

export const LOG_FILE = 'build/simulation.log';

function getServerModuleUrl(path) {
  return pathToFileURL(resolve('server/dist-dev', path)).href;
}

export function importServerModule(path) {
  return import(getServerModuleUrl(path));
}

/** Two production server processes on one new database, with a mail catcher and the fake gateway. */
export class Cluster {
  servers = [];
  databaseUrl;
  dataSource;
  gateway;
  mailCatcher;

  async start({breaksLocks}) {
    const {getSiblingDatabaseUrl, recreateDatabase} = await importServerModule('dev/databases.js');
    const {createMigrationSource} = await importServerModule('src/database/create-migration-source.js');
    const {findFreePort} = await importServerModule('dev/dev-server.js');
    const {FakeGateway} = await importServerModule('dev/fake-gateway/fake-gateway.js');
    const {MailCatcher} = await importServerModule('dev/mail-catcher.js');
    const {ServerProcess} = await importServerModule('dev/server-process.js');

    this.databaseUrl = getSiblingDatabaseUrl('simulation');
    await recreateDatabase(this.databaseUrl);
    this.dataSource = await createMigrationSource(this.databaseUrl).initialize();
    const ports = [await findFreePort(), await findFreePort()];
    this.gateway = new FakeGateway(`http://127.0.0.1:${ports[0]}/payment-gateway/webhook`);
    this.mailCatcher = new MailCatcher();
    const environment = {
      DATABASE_URL: this.databaseUrl,
      SMTP_URL: await this.mailCatcher.startServer(),
      TRUST_PROXY: 'loopback',
      ...(await this.gateway.startServer()),
      ...(breaksLocks && {NODE_OPTIONS: `--import ${getServerModuleUrl('dev/disable-row-locks.js')}`}),
    };
    mkdirSync('build', {recursive: true});
    const logDescriptor = openSync(LOG_FILE, 'w');
    this.servers = ports.map(port => new ServerProcess(port, environment, logDescriptor));
    process.on('exit', () => this.servers.forEach(server => server.stopProcess('SIGKILL')));
    await Promise.all(this.servers.map(server => server.startProcess()));
  }

  async killAndRestart(server) {
    await server.stopProcess('SIGKILL');
    await server.startProcess();
  }

  async stop() {
    await Promise.all(this.servers.map(server => server.stopProcess('SIGKILL')));
    await Promise.all([this.gateway.stopServer(), this.mailCatcher.stopServer(), this.dataSource.destroy()]);
    const {dropDatabase} = await importServerModule('dev/databases.js');
    await dropDatabase(this.databaseUrl);
  }
}
