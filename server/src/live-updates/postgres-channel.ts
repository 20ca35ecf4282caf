import {Logger} from '@nestjs/common';
import pg from 'pg';

const RECONNECT_DELAY_MS = 1000;

interface ChannelListeners {
  onNotification: (payload: string) => void;
  /** Notifications sent while the connection was down are lost. */
  onListening: () => void;
}

/** Listens to a PostgreSQL NOTIFY channel on a connection of its own, and reconnects until it is closed. */
export class PostgresChannel {
  private readonly logger = new Logger(PostgresChannel.name);
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly databaseUrl: string,
    private readonly name: string,
    private readonly listeners: ChannelListeners,
  ) {}

  async openConnection(): Promise<void> {
    const client = new pg.Client({connectionString: this.databaseUrl, keepAlive: true});
    this.client = client;
    client.on('notification', ({payload = ''}) => this.listeners.onNotification(payload));
    client.on('error', error => this.reconnectClient(client, error));
    try {
      await client.connect();
      await client.query(`LISTEN ${pg.escapeIdentifier(this.name)}`);
      this.listeners.onListening();
    } catch (error) {
      this.reconnectClient(client, error);
    }
  }

  async closeConnection(): Promise<void> {
    const {client} = this;
    this.client = undefined;
    clearTimeout(this.reconnectTimer);
    await client?.end();
  }

  private reconnectClient(failedClient: pg.Client, error: unknown): void {
    // One failure can raise several errors.
    if (failedClient !== this.client) return;
    this.logger.warn(`LISTEN ${this.name} failed: ${String(error)}`);
    void this.closeConnection();
    this.reconnectTimer = setTimeout(() => void this.openConnection(), RECONNECT_DELAY_MS);
  }
}
