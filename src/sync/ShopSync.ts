import {RESOURCE_TAGS, type ResourceTag} from '#domain/live-updates';
import type {AppServices} from '../platform/AppServices';
import {api, type CatalogueChanges, type Sale} from '../services/api';
import type {AppStore} from '../store';
import {coalesceCalls} from '../utils/coalesceCalls';
import {Catalogue} from './Catalogue';
import {networkChanged, selectIsOffline} from './connectivitySlice';
import {connectLiveUpdates, type LiveUpdateSocket} from './connectLiveUpdates';
import {SaleQueue, type QueuedSale} from './SaleQueue';

const RETRY_INTERVAL_MS = 5_000;
const REFRESH_INTERVAL_MS = 120_000;
const UNCACHED = {subscribe: false, forceRefetch: true} as const;

/** Keeps one shop's sale queue, catalogue and cached queries in step with the server. */
export class ShopSync {
  readonly saleQueue: SaleQueue;
  readonly catalogue: Catalogue;
  private socket: LiveUpdateSocket | undefined;
  private cleanups: (() => void)[] = [];
  private isStopped = false;
  /** 0 while a failure is waiting for its retry. */
  private lastSuccessTime = 0;

  constructor(
    readonly shopId: string,
    private readonly store: AppStore,
    private readonly services: AppServices,
  ) {
    this.saleQueue = new SaleQueue(shopId, services.storage, sale => this.sendSale(sale));
    this.catalogue = new Catalogue(shopId, services.storage, cursor => this.fetchChanges(cursor));
  }

  async load(): Promise<void> {
    await Promise.all([this.saleQueue.load(), this.catalogue.load()]);
  }

  start(): void {
    this.socket = connectLiveUpdates({
      serverUrl: this.store.getState().session.serverUrl,
      getToken: () => this.store.getState().session.token,
      onChange: tags => this.handleRemoteChange(tags),
      onConnectionChange: () => this.handleConnectionChange(),
    });
    const timer = setInterval(() => this.handleTimer(), RETRY_INTERVAL_MS);
    const unsubscribeNetwork = this.services.network.subscribe(isConnected => {
      this.store.dispatch(networkChanged(isConnected));
      if (isConnected) void this.syncAll();
    });
    this.cleanups = [() => clearInterval(timer), unsubscribeNetwork];
  }

  stop(): void {
    this.isStopped = true;
    this.socket?.off().disconnect();
    for (const cleanup of this.cleanups) cleanup();
  }

  /** Pushes the queue, then pulls. Never rejects: the timer retries a failure. */
  readonly syncSales = (): Promise<void> =>
    this.runWithRetry(async () => {
      await this.saleQueue.flushSales().finally(this.catalogue.pullChanges);
    });

  /** Like `syncSales`, and also refreshes the session and the week's bestsellers. */
  readonly syncAll = coalesceCalls(async () => {
    this.lastSuccessTime = Date.now();
    await this.syncSales();
    await this.runWithRetry(async () => {
      await this.refreshSession();
      const {titleIds} = await this.store
        .dispatch(api.endpoints.listPopularTitles.initiate(undefined, UNCACHED))
        .unwrap();
      this.catalogue.setPopularTitleIds(titleIds);
    });
  });

  private async runWithRetry(task: () => Promise<unknown>): Promise<void> {
    if (this.isStopped) return;
    try {
      await task();
    } catch {
      this.lastSuccessTime = 0;
    }
  }

  private handleTimer(): void {
    const isRefreshDue = Date.now() - this.lastSuccessTime > REFRESH_INTERVAL_MS;
    if (isRefreshDue || selectIsOffline(this.store.getState())) void this.syncAll();
    // socket.io does not reconnect by itself after the server has closed or refused the connection.
    if (this.socket && !this.socket.active) this.socket.connect();
  }

  private handleConnectionChange(): void {
    if (this.socket?.connected) this.store.dispatch(api.util.invalidateTags([...RESOURCE_TAGS]));
    void this.syncAll();
  }

  private handleRemoteChange(tags: ResourceTag[]): void {
    this.store.dispatch(api.util.invalidateTags(tags));
    if (tags.includes('Titles')) void this.runWithRetry(this.catalogue.pullChanges);
    if (tags.includes('Shop') || tags.includes('Staff')) void this.runWithRetry(() => this.refreshSession());
  }

  private refreshSession(): Promise<unknown> {
    return this.store.dispatch(api.endpoints.getSession.initiate(undefined, UNCACHED)).unwrap();
  }

  /** Requests use the current token, which must not belong to another shop. */
  private assertShopSignedIn(): void {
    if (this.isStopped || this.store.getState().session.shop?.id !== this.shopId) {
      throw new Error(`Shop ${this.shopId} is not signed in`);
    }
  }

  private async sendSale({body}: QueuedSale): Promise<Sale> {
    this.assertShopSignedIn();
    return this.store.dispatch(api.endpoints.createSale.initiate({createSaleBody: body}, {track: false})).unwrap();
  }

  private async fetchChanges(cursor: string | undefined): Promise<CatalogueChanges> {
    this.assertShopSignedIn();
    return this.store.dispatch(api.endpoints.listCatalogueChanges.initiate({cursor}, UNCACHED)).unwrap();
  }
}
