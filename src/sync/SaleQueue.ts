import {sumBy} from '#domain/money';
import type {ReceiptSale} from '#domain/receipt';
import type {KeyValueStorage} from '../platform/KeyValueStorage';
import type {CreateSaleBody, Sale} from '../services/api';
import {isRefusal, isServerFault, parseApiError, type ApiError} from '../services/api/apiError';
import {coalesceCalls} from '../utils/coalesceCalls';
import {Mutex} from '../utils/Mutex';
import {Observable} from '../utils/Observable';

export const MAX_QUEUED_SALE_COUNT = 200;
export const QUEUE_WARNING_COUNT = 180;
/** How often a healthy server may fail on one sale before later sales go ahead of it. */
const MAX_FAULT_COUNT = 3;
const STORAGE_VERSION = 1;

export interface QueuedSale {
  body: CreateSaleBody;
  /** Set when the server already has the sale. The payment in `body` is then sent for it. */
  saleId?: string;
  /** Set when `body` holds only the unconfirmed payment of an unfinished sale, which may be of any tender. */
  isSetAside?: boolean;
  /** The sale as its receipt showed it. */
  receiptSale: ReceiptSale;
  /** Set when the server has refused the sale or keeps failing on it. It is then kept, and skipped until it is retried. */
  refusal?: ApiError;
}

/** Returns the money that sending `sale` records. */
export function getQueuedAmount(sale: QueuedSale): number {
  return sumBy(sale.body.payments, payment => payment.amount);
}

interface StoredQueue {
  version: number;
  entries: QueuedSale[];
  sentClientIds?: string[];
}

interface SaleQueueSnapshot {
  entries: QueuedSale[];
  /** The server's record of the sale sent last, so that its receipt can show the number. */
  lastSyncedSale: Sale | null;
}

/** The durable queue of one shop's cash sales. A sale leaves it once stored, or refused and then removed by a manager. */
export class SaleQueue extends Observable<SaleQueueSnapshot> {
  private readonly storageKey: string;
  private readonly faultCounts = new Map<string, number>();
  private readonly writeMutex = new Mutex();
  /** Stored with the queue, because the app can stop after a sale is sent but before its basket is stored as empty. */
  private sentClientIds: string[] = [];
  private isClosed = false;

  constructor(
    shopId: string,
    private readonly storage: KeyValueStorage,
    private readonly sendSale: (sale: QueuedSale) => Promise<Sale>,
    /** Rejects unless the server can answer other requests. */
    private readonly assertServerHealthy: () => Promise<unknown>,
  ) {
    super({entries: [], lastSyncedSale: null});
    this.storageKey = `saleQueue/${shopId}`;
  }

  async load(): Promise<void> {
    const text = await this.storage.getItem(this.storageKey);
    if (text === null) return;
    const {version, entries, sentClientIds = []} = JSON.parse(text) as StoredQueue;
    if (version !== STORAGE_VERSION) throw new Error(`${this.storageKey} has unsupported version ${version}`);
    this.sentClientIds = sentClientIds;
    this.updateSnapshot({entries});
  }

  /** Stops all writes, so that a late response cannot overwrite the queue of the next sign-in. */
  close(): void {
    this.isClosed = true;
  }

  /** Returns whether the sale is in the queue or was sent recently. */
  hasSale(clientId: string): boolean {
    return (
      this.sentClientIds.includes(clientId) ||
      this.getSnapshot().entries.some(entry => entry.body.clientId === clientId)
    );
  }

  /** Resolves once `sale` is on disk. */
  enqueueSale(sale: QueuedSale): Promise<void> {
    return this.writeEntries(entries => {
      if (this.hasSale(sale.body.clientId)) return entries;
      if (entries.length >= MAX_QUEUED_SALE_COUNT) throw new Error(`The queue holds ${MAX_QUEUED_SALE_COUNT} sales`);
      return [...entries, sale];
    });
  }

  async retrySale(clientId: string): Promise<void> {
    await this.setRefusal(clientId, undefined);
    await this.flushSales();
  }

  /** Rejects unless the sale is refused: a waiting one may be in flight. */
  removeRefusedSale(clientId: string): Promise<void> {
    return this.writeEntries(entries => {
      const refusedEntry = entries.find(entry => entry.body.clientId === clientId && entry.refusal);
      if (!refusedEntry) throw new Error(`${this.storageKey} has no refused sale with clientId ${clientId}`);
      return entries.filter(entry => entry !== refusedEntry);
    });
  }

  /** Makes the sales on which the server kept failing wait again, since the fault may have been repaired. */
  async requeueFaultedSales(): Promise<void> {
    const faultedEntries = this.getSnapshot().entries.filter(entry => isServerFault(entry.refusal));
    for (const {body} of faultedEntries) await this.setRefusal(body.clientId, undefined);
  }

  /** Sends the waiting sales in order. Rejects at the first one that the server did not answer. */
  readonly flushSales = coalesceCalls(async () => {
    for (let entry = this.findWaitingEntry(); entry; entry = this.findWaitingEntry()) await this.sendEntry(entry);
  });

  private findWaitingEntry(): QueuedSale | undefined {
    return this.getSnapshot().entries.find(entry => !entry.refusal);
  }

  private async sendEntry(entry: QueuedSale): Promise<void> {
    const {clientId} = entry.body;
    try {
      const lastSyncedSale = await this.sendSale(entry);
      this.sentClientIds = [...this.sentClientIds, clientId].slice(-MAX_QUEUED_SALE_COUNT);
      this.updateSnapshot({lastSyncedSale});
      await this.writeEntries(entries => entries.filter(({body}) => body.clientId !== clientId));
    } catch (error) {
      if (!isRefusal(error) && !(await this.isPersistentFault(clientId, error))) throw error;
      await this.setRefusal(clientId, parseApiError(error));
    }
  }

  /** Counts `error` against the sale only if the server is otherwise healthy: an outage must not reorder the queue. */
  private async isPersistentFault(clientId: string, error: unknown): Promise<boolean> {
    if (!isServerFault(error)) return false;
    await this.assertServerHealthy();
    const faultCount = (this.faultCounts.get(clientId) ?? 0) + 1;
    this.faultCounts.set(clientId, faultCount);
    return faultCount >= MAX_FAULT_COUNT;
  }

  private setRefusal(clientId: string, refusal: ApiError | undefined): Promise<void> {
    return this.writeEntries(entries =>
      entries.map(entry => (entry.body.clientId === clientId ? {...entry, refusal} : entry)),
    );
  }

  /** Applies updates one at a time, to storage first and to memory only when that has succeeded. */
  private writeEntries(updateEntries: (entries: QueuedSale[]) => QueuedSale[]): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      if (this.isClosed) throw new Error(`${this.storageKey} is closed`);
      const entries = updateEntries(this.getSnapshot().entries);
      const storedQueue: StoredQueue = {version: STORAGE_VERSION, entries, sentClientIds: this.sentClientIds};
      await this.storage.setItem(this.storageKey, JSON.stringify(storedQueue));
      this.updateSnapshot({entries});
    });
  }
}
