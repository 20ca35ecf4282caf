import {Inject, Logger, type OnApplicationShutdown} from '@nestjs/common';
import {WebSocketGateway, WebSocketServer, type OnGatewayInit} from '@nestjs/websockets';
import {createAdapter} from '@socket.io/postgres-adapter';
import pg from 'pg';
import type {DefaultEventsMap, Server, Socket} from 'socket.io';
import {SessionsService} from '../auth/sessions.service.js';
import type {LiveUpdateEvents, ResourceTag} from '../domain/live-updates.js';
import {SETTINGS, type Settings} from '../settings/settings.js';

type LiveUpdateServer = Server<DefaultEventsMap, LiveUpdateEvents>;

/** Tells a shop's devices what to fetch again. Server instances relay events to each other through PostgreSQL. */
@WebSocketGateway({transports: ['websocket'], serveClient: false, maxHttpBufferSize: 10_000})
export class LiveUpdatesGateway implements OnGatewayInit<LiveUpdateServer>, OnApplicationShutdown {
  private readonly logger = new Logger(LiveUpdatesGateway.name);
  private readonly pool: pg.Pool;

  @WebSocketServer()
  private readonly server: LiveUpdateServer;

  constructor(
    @Inject(SETTINGS) settings: Settings,
    private readonly sessions: SessionsService,
  ) {
    this.pool = new pg.Pool({connectionString: settings.DATABASE_URL, max: 2});
    this.pool.on('error', error => this.logger.warn(error.message));
  }

  afterInit(server: LiveUpdateServer): void {
    server.adapter(createAdapter(this.pool, {errorHandler: error => this.logger.warn(error.message)}));
    server.use((socket, next) => {
      this.joinShopRoom(socket).then(() => next(), next);
    });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  /** Call after the transaction has committed. Routes need not: `Endpoint` publishes their `tags`. */
  publishChange(shopId: string, tags: ResourceTag[]): void {
    this.server.to(shopId).emit('changed', tags);
  }

  disconnectStaff(staffId: string): void {
    this.server.in(staffId).disconnectSockets(true);
  }

  private async joinShopRoom(socket: Socket): Promise<void> {
    const token: unknown = socket.handshake.auth.token;
    const session = typeof token === 'string' ? await this.sessions.findSession(token) : null;
    if (!session?.staff) throw new Error('auth.token is missing, unknown or expired');
    await socket.join([session.staff.shopId, session.staff.id]);
  }
}
