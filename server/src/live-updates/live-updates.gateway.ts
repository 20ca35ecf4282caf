import {Inject, Logger, type OnApplicationBootstrap, type OnModuleDestroy} from '@nestjs/common';
import {WebSocketGateway, WebSocketServer, type OnGatewayInit} from '@nestjs/websockets';
import type {DefaultEventsMap, Server, Socket} from 'socket.io';
import {DataSource} from 'typeorm';
import {SessionsService} from '../auth/sessions.service.js';
import {RESOURCE_TAGS, type LiveUpdateEvents, type ResourceTag} from '../domain/live-updates.js';
import {SETTINGS, type Settings} from '../settings/settings.js';
import {PostgresChannel} from './postgres-channel.js';

const CHANNEL_NAME = 'live_updates';

type LiveUpdateServer = Server<DefaultEventsMap, LiveUpdateEvents>;
type Notification = {shopId: string; tags: ResourceTag[]} | {disconnectedStaffId: string};

/** Tells a shop's devices what to fetch again. Events pass through PostgreSQL, so they reach every server instance. */
@WebSocketGateway({transports: ['websocket'], serveClient: false, maxHttpBufferSize: 10_000})
export class LiveUpdatesGateway implements OnGatewayInit<LiveUpdateServer>, OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(LiveUpdatesGateway.name);
  private readonly channel: PostgresChannel;

  @WebSocketServer()
  private readonly server: LiveUpdateServer;

  constructor(
    @Inject(SETTINGS) settings: Settings,
    private readonly dataSource: DataSource,
    private readonly sessions: SessionsService,
  ) {
    this.channel = new PostgresChannel(settings.DATABASE_URL, CHANNEL_NAME, {
      onNotification: payload => this.applyNotification(JSON.parse(payload) as Notification),
      onListening: () => this.server.emit('changed', [...RESOURCE_TAGS]),
    });
  }

  afterInit(server: LiveUpdateServer): void {
    server.use((socket, next) => {
      this.joinShopRoom(socket).then(() => next(), next);
    });
  }

  onApplicationBootstrap(): Promise<void> {
    return this.channel.openConnection();
  }

  onModuleDestroy(): Promise<void> {
    return this.channel.closeConnection();
  }

  /** Call after the transaction has committed. Routes need not: `Endpoint` publishes their `tags`. */
  publishChange(shopId: string, tags: ResourceTag[]): void {
    this.sendNotification({shopId, tags});
  }

  disconnectStaff(staffId: string): void {
    this.sendNotification({disconnectedStaffId: staffId});
  }

  /** A lost notification only delays a device until its next periodic sync. */
  private sendNotification(notification: Notification): void {
    this.dataSource
      .query('SELECT pg_notify($1, $2)', [CHANNEL_NAME, JSON.stringify(notification)])
      .catch((error: unknown) => this.logger.warn(`NOTIFY ${CHANNEL_NAME} failed: ${String(error)}`));
  }

  private applyNotification(notification: Notification): void {
    if ('tags' in notification) this.server.to(notification.shopId).emit('changed', notification.tags);
    else this.server.in(notification.disconnectedStaffId).disconnectSockets(true);
  }

  private async joinShopRoom(socket: Socket): Promise<void> {
    const token: unknown = socket.handshake.auth.token;
    const session = typeof token === 'string' ? await this.sessions.findSession(token) : null;
    if (!session?.staff) throw new Error('auth.token is missing, unknown or expired');
    await socket.join([session.staff.shopId, session.staff.id]);
  }
}
