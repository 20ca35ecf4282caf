import {shallowEqual} from 'react-redux';
import type {KeyValueStorage} from '../platform/KeyValueStorage';
import type {CatalogueChanges, CatalogueTitle} from '../services/api';
import {parseApiError} from '../services/api/apiError';
import {coalesceCalls} from '../utils/coalesceCalls';
import {Observable} from '../utils/Observable';
import {TitleIndex} from './TitleIndex';

const CHUNK_SIZE = 1000;
/** Raising it makes every device download the catalogue again. */
const STORAGE_VERSION = 1;

interface Manifest {
  version: number;
  cursor: string | undefined;
  chunkCount: number;
  isComplete: boolean;
}

export interface CatalogueSnapshot {
  index: TitleIndex;
  popularTitleIds: string[];
  /** False until the first download has finished. */
  isComplete: boolean;
  /** How many changes the current download has yet to fetch. */
  remainingCount: number;
}

/** The device's copy of one shop's titles: a cache that follows the server's change feed. */
export class Catalogue extends Observable<CatalogueSnapshot> {
  private readonly keyPrefix: string;
  private readonly dirtyChunkIndexes = new Set<number>();
  private cursor: string | undefined;
  private isResetRequested = false;

  constructor(
    shopId: string,
    private readonly storage: KeyValueStorage,
    private readonly fetchChanges: (cursor: string | undefined) => Promise<CatalogueChanges>,
  ) {
    super({index: new TitleIndex(), popularTitleIds: [], isComplete: false, remainingCount: 0});
    this.keyPrefix = `catalogue/${shopId}`;
  }

  /** Leaves the catalogue empty, to be downloaded again, if the stored copy is missing, outdated or damaged. */
  async load(): Promise<void> {
    const manifest = await this.readJson<Manifest>('manifest');
    if (manifest?.version !== STORAGE_VERSION) return;
    const chunks = await Promise.all(
      Array.from({length: manifest.chunkCount}, (_, chunkIndex) => this.readJson<CatalogueTitle[]>(chunkIndex)),
    );
    const index = new TitleIndex();
    for (const chunk of chunks) {
      if (!chunk) return;
      for (const title of chunk) index.upsertTitle(title);
    }
    const popularTitleIds = (await this.readJson<string[]>('popular')) ?? [];
    this.cursor = manifest.cursor;
    this.updateSnapshot({index, isComplete: manifest.isComplete, popularTitleIds});
  }

  /** Fetches and stores every change since the last pull. */
  readonly pullChanges = coalesceCalls(async () => {
    let changes: CatalogueChanges;
    do {
      changes = await this.fetchNextChanges();
      await this.applyChanges(changes);
    } while (changes.remainingCount > 0);
  });

  /** Starts from nothing. The titles stay until the server answers. */
  downloadAgain(): Promise<void> {
    this.isResetRequested = true;
    return this.pullChanges();
  }

  async storePopularTitleIds(popularTitleIds: string[]): Promise<void> {
    if (shallowEqual(popularTitleIds, this.getSnapshot().popularTitleIds)) return;
    this.updateSnapshot({popularTitleIds});
    await this.writeJson('popular', popularTitleIds);
  }

  private async fetchNextChanges(): Promise<CatalogueChanges> {
    if (!this.isResetRequested) {
      try {
        return await this.fetchChanges(this.cursor);
      } catch (error) {
        if (parseApiError(error)?.code !== 'CATALOGUE_RESTORED') throw error;
      }
    }
    const firstChanges = await this.fetchChanges(undefined);
    await this.discardTitles();
    return firstChanges;
  }

  private async discardTitles(): Promise<void> {
    // The old manifest must not describe a mix of old and new chunks.
    await this.storage.removeItem(`${this.keyPrefix}/manifest`);
    this.isResetRequested = false;
    this.dirtyChunkIndexes.clear();
    this.updateSnapshot({index: new TitleIndex(), isComplete: false});
  }

  private async applyChanges({items, cursor, remainingCount}: CatalogueChanges): Promise<void> {
    const {index, isComplete} = this.getSnapshot();
    if (items.length === 0 && isComplete) return;
    for (const title of items) this.dirtyChunkIndexes.add(Math.floor(index.upsertTitle(title) / CHUNK_SIZE));
    this.cursor = cursor;
    this.updateSnapshot({remainingCount, isComplete: isComplete || remainingCount === 0});
    await this.save();
  }

  /** Writes the cursor after the chunks, so that an interrupted save repeats changes instead of skipping them. */
  private async save(): Promise<void> {
    const {index, isComplete} = this.getSnapshot();
    for (const chunkIndex of this.dirtyChunkIndexes) {
      await this.writeJson(chunkIndex, index.titles.slice(chunkIndex * CHUNK_SIZE, (chunkIndex + 1) * CHUNK_SIZE));
      this.dirtyChunkIndexes.delete(chunkIndex);
    }
    const chunkCount = Math.ceil(index.titles.length / CHUNK_SIZE);
    const manifest: Manifest = {version: STORAGE_VERSION, cursor: this.cursor, chunkCount, isComplete};
    await this.writeJson('manifest', manifest);
  }

  private async readJson<Value>(key: string | number): Promise<Value | null> {
    try {
      return JSON.parse((await this.storage.getItem(`${this.keyPrefix}/${key}`)) ?? 'null') as Value | null;
    } catch {
      return null;
    }
  }

  private writeJson(key: string | number, value: unknown): Promise<void> {
    return this.storage.setItem(`${this.keyPrefix}/${key}`, JSON.stringify(value));
  }
}
