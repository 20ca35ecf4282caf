import type {NestNodeApplication} from '@nestjs/platform-node';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {DataSource} from 'typeorm';
import {createApp} from '../src/create-app.js';
import {parseSettings} from '../src/settings/settings.js';
import {FakeGateway} from './fake-gateway/fake-gateway.js';
import {restoreGatewayPayments} from './fake-gateway/restore-payments.js';
import {createInboxModule} from './inbox.module.js';
import {MailCatcher} from './mail-catcher.js';

export interface DevServer {
  app: NestNodeApplication;
  url: string;
  dataSource: DataSource;
  mailCatcher: MailCatcher;
  gateway: FakeGateway;
  stopServer: () => Promise<void>;
}

/** Listens on a free port, so that no other socket takes it before `releasePort` is called. */
async function reservePort(): Promise<{port: number; releasePort: () => Promise<unknown>}> {
  const server = createServer(socket => socket.destroy())
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  return {port: (server.address() as AddressInfo).port, releasePort: () => once(server.close(), 'close')};
}

export async function findFreePort(): Promise<number> {
  const {port, releasePort} = await reservePort();
  await releasePort();
  return port;
}

/** Starts the real application with stand-ins for outside services. `environment` overrides any setting. */
export async function startDevServer(environment: Record<string, string | undefined>): Promise<DevServer> {
  const mailCatcher = new MailCatcher();
  const reservation = await reservePort();
  const port = environment.PORT ?? String(reservation.port);
  const url = `http://localhost:${port}`;
  const gateway = new FakeGateway(`http://127.0.0.1:${port}/payment-gateway/webhook`);
  const settings = parseSettings({
    SMTP_URL: await mailCatcher.startServer(),
    MAIL_FROM: 'Deckle <deckle@example.com>',
    PUBLIC_URL: url,
    LOG_LEVEL: 'warn',
    ...(await gateway.startServer()),
    ...environment,
    PORT: port,
  });

  const app = await createApp(settings, [createInboxModule(mailCatcher)]);
  // The browser preview is served from another port.
  app.enableCors({origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/});
  const dataSource = app.get(DataSource);
  await restoreGatewayPayments(gateway, dataSource);
  await app.init();
  await reservation.releasePort();
  await app.listen(settings.PORT, settings.HOST);

  async function stopServer(): Promise<void> {
    const closed = app.close();
    app.getHttpServer().closeAllConnections();
    await closed;
    await Promise.all([mailCatcher.stopServer(), gateway.stopServer()]);
  }
  return {app, url, dataSource, mailCatcher, gateway, stopServer};
}
