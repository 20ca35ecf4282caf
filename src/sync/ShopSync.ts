import {RESOURCE_TAGS, type ResourceTag} from '#domain/live-updates';
import type {AppServices} from '../platform/AppServices';
import {api, type CatalogueChanges, type Sale} from '../services/api';
import {UNCACHED} from '../services/api/requestOptions';
import {ALL_STAFF_QUERY} from '../services/api/staffQueries';
import type {AppStore} from '../store';
import {coalesceCalls} from '../utils/coalesceCalls';
import {Catalogue} from './Catalogue';
import {networkChanged, selectIsOffline} from './connectivitySlice';
import {connectLiveUpdates, type LiveUpdateSocket} from './connectLiveUpdates';
import {pushParkedBaskets} from './pushParkedBaskets';
import {SaleQueue, type QueuedSale} from './SaleQueue';
import {unsentSalesCounted} from './unsentSalesSlice';

const RETRY_INTERVAL_MS = 5_000;
const REFRESH_INTERVAL_MS = 120_000;

/** Keeps one shop's sale queue, catalogue and cached queries in step with the server. */
export class ShopSync {
  readonly saleQueue: SaleQueue;
  readonly catalogue: Catalogue;
  private socket: LiveUpdateSocket | undefined;
  private cleanups: (() => void)[] = [];
  private isStopped = false;
  private socketToken: string | null = null;
  private lastRequeueTime = 0;
  /** 0 while a failure is waiting for its retry. */
  private lastSuccessTime = 0;

  constructor(
    readonly shopId: string,
    private readonly store: AppStore,
    private readonly services: AppServices,
  ) {
    this.saleQueue = new SaleQueue(
      shopId,
      services.storage,
      sale => this.sendSale(sale),
      () => this.refreshSession(),
    );
    this.catalogue = new Catalogue(shopId, services.storage, cursor => this.fetchChanges(cursor));
  }

  async load(): Promise<void> {
    await Promise.all([this.saleQueue.load(), this.catalogue.load()]);
  }

  start(): void {
    this.socketToken = this.store.getState().session.token;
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
    this.cleanups = [
      () => clearInterval(timer),
      unsubscribeNetwork,
      this.store.subscribe(() => this.followToken()),
      this.saleQueue.subscribe(() => this.publishQueueLength()),
    ];
    this.publishQueueLength();
  }

  stop(): void {
    this.isStopped = true;
    this.saleQueue.close();
    this.socket?.off().disconnect();
    for (const cleanup of this.cleanups) cleanup();
  }

  /** Pushes the queue, then pulls. Never rejects: the timer retries a failure. */
  readonly syncSales = (): Promise<void> =>
    this.runWithRetry(async () => {
      await this.saleQueue.flushSales().finally(this.catalogue.pullChanges);
    });

  readonly syncParkedBaskets = coalesceCalls(() => this.runWithRetry(() => pushParkedBaskets(this.store)));

  /** Like `syncSales`, and also sends parked baskets and refreshes the session and the week's bestsellers. */
  readonly syncAll = coalesceCalls(async () => {
    this.lastSuccessTime = Date.now();
    await this.runWithRetry(() => this.requeueFaultedSales());
    await this.syncSales();
    await Promise.all([
      this.runWithRetry(() => this.refreshSessionAndStaff()),
      this.runWithRetry(() => this.refreshPopularTitles()),
      this.syncParkedBaskets(),
    ]);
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

  /** The socket of a suspended app is usually dead without having been told. */
  handleForeground(): void {
    this.socket?.disconnect().connect();
    void this.syncAll();
  }

  /** The server closes a deactivated person's sockets, so the socket must belong to the current token. */
  private followToken(): void {
    const {token} = this.store.getState().session;
    if (token === null || token === this.socketToken) return;
    this.socketToken = token;
    this.socket?.disconnect().connect();
    void this.syncAll();
  }

  private publishQueueLength(): void {
    const {shop} = this.store.getState().session;
    if (shop?.id !== this.shopId) return;
    const saleCount = this.saleQueue.getSnapshot().entries.length;
    this.store.dispatch(unsentSalesCounted({shopId: shop.id, shopName: shop.name, saleCount}));
  }

  private async requeueFaultedSales(): Promise<void> {
    if (Date.now() - this.lastRequeueTime < REFRESH_INTERVAL_MS) return;
    this.lastRequeueTime = Date.now();
    await this.saleQueue.requeueFaultedSales();
  }

  private handleConnectionChange(): void {
    if (this.socket?.connected) this.store.dispatch(api.util.invalidateTags([...RESOURCE_TAGS]));
    void this.syncAll();
  }

  private handleRemoteChange(tags: ResourceTag[]): void {
    this.store.dispatch(api.util.invalidateTags(tags));
    if (tags.includes('Titles')) void this.runWithRetry(this.catalogue.pullChanges);
    if (tags.includes('Shop') || tags.includes('Staff')) {
      void this.runWithRetry(() => this.refreshSessionAndStaff());
    }
  }

  private async refreshPopularTitles(): Promise<void> {
    const {titleIds} = await this.store
      .dispatch(api.endpoints.listPopularTitles.initiate(undefined, UNCACHED))
      .unwrap();
    await this.catalogue.storePopularTitleIds(titleIds);
  }

  private async refreshSessionAndStaff(): Promise<void> {
    await this.refreshSession();
    await this.store.dispatch(api.endpoints.listStaff.initiate(ALL_STAFF_QUERY, UNCACHED)).unwrap();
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

  private async sendSale({body, saleId}: QueuedSale): Promise<Sale> {
    this.assertShopSignedIn();
    const {
      clientId,
      createdAt,
      staffId,
      tillId,
      payments: [payment],
    } = body;
    if (saleId && payment) {
      const request = {id: saleId, addSalePaymentBody: {...payment, clientId, createdAt, staffId, tillId}};
      return this.store.dispatch(api.endpoints.addSalePayment.initiate(request, {track: false})).unwrap();
    }
    return this.store.dispatch(api.endpoints.createSale.initiate({createSaleBody: body}, {track: false})).unwrap();
  }

  private async fetchChanges(cursor: string | undefined): Promise<CatalogueChanges> {
    this.assertShopSignedIn();
    return this.store.dispatch(api.endpoints.listCatalogueChanges.initiate({cursor}, UNCACHED)).unwrap();
  }
}
