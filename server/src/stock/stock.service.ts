import {Injectable} from '@nestjs/common';
import {Any, type EntityManager} from 'typeorm';
import {NotFoundError} from '../common/errors.js';
import type {MovementReason} from '../domain/stock.js';
import {Title} from '../titles/title.entity.js';

/** What caused a group of movements. */
export interface MovementSource {
  shopId: string;
  reason: MovementReason;
  staffId: string | null;
  refId?: string;
  refNumber?: number;
  note?: string;
  at?: Date;
}

export interface StockChange {
  titleId: string;
  /** The change to `onHand`. */
  qty: number;
  /** The change to `reserved`. */
  reservedQty?: number;
}

export type MovementHandler = (manager: EntityManager, source: MovementSource, changes: StockChange[]) => Promise<void>;

/** Titles that the current transaction has locked. */
export class LockedTitles {
  private readonly titlesById: Map<string, Title>;

  constructor(titles: Title[]) {
    this.titlesById = new Map(titles.map(title => [title.id, title]));
  }

  getTitle(id: string): Title {
    const title = this.titlesById.get(id);
    if (!title) throw new NotFoundError('Title', id);
    return title;
  }
}

/** The only writer of stock. A transaction locks its titles, then records movements. */
@Injectable()
export class StockService {
  private readonly movementHandlers: MovementHandler[] = [];

  /** `handler` runs in the transaction of each `recordMovements` call, after its movements are written. */
  registerMovementHandler(handler: MovementHandler): void {
    this.movementHandlers.push(handler);
  }

  /** Locks in id order, which prevents deadlocks. Throws a 404 if an id is not one of the shop's titles. */
  async lockTitles(manager: EntityManager, shopId: string, titleIds: string[]): Promise<LockedTitles> {
    const titles = new LockedTitles(
      await manager.find(Title, {
        where: {shopId, id: Any(titleIds)},
        order: {id: 'ASC'},
        lock: {mode: 'for_no_key_update'},
      }),
    );
    for (const id of titleIds) titles.getTitle(id);
    return titles;
  }

  async lockTitle(manager: EntityManager, shopId: string, titleId: string): Promise<Title> {
    const titles = await this.lockTitles(manager, shopId, [titleId]);
    return titles.getTitle(titleId);
  }

  /** Returns the changes that release what the order `refId` holds of `titleIds`. The titles must be locked. */
  listReleaseChanges(manager: EntityManager, refId: string, titleIds: string[]): Promise<StockChange[]> {
    return manager.query(
      `SELECT title_id AS "titleId", 0 AS qty, -sum(reserved_qty) AS "reservedQty"
       FROM stock_movement WHERE ref_id = $1 AND title_id = ANY($2) GROUP BY title_id`,
      [refId, titleIds],
    );
  }

  /**
   * Writes one movement per change and updates the titles' counters in one statement, skipping untracked titles.
   * The titles must be locked. It locks the shop's counter row.
   */
  async recordMovements(manager: EntityManager, source: MovementSource, changes: StockChange[]): Promise<void> {
    const effectiveChanges = changes.filter(change => change.qty !== 0 || change.reservedQty);
    if (effectiveChanges.length === 0) return;
    await manager.query(
      `WITH movement AS (
         INSERT INTO stock_movement (title_id, qty, reserved_qty, reason, staff_id, ref_id, ref_number, note, at)
         SELECT title.id, change.qty, change.reserved_qty, $5, $6, $7, $8, $9, $10
         FROM unnest($2::uuid[], $3::int[], $4::int[]) AS change (title_id, qty, reserved_qty)
         JOIN title ON title.id = change.title_id AND title.track_stock
         RETURNING title_id, qty, reserved_qty
       ), counter AS (
         UPDATE shop_counter SET change_version = change_version + 1 WHERE shop_id = $1 RETURNING change_version
       )
       UPDATE title
       SET on_hand = on_hand + total.qty, reserved = reserved + total.reserved_qty,
           change_version = counter.change_version, updated_at = now()
       FROM counter, (SELECT title_id, sum(qty) AS qty, sum(reserved_qty) AS reserved_qty FROM movement GROUP BY 1) total
       WHERE title.id = total.title_id`,
      [
        source.shopId,
        effectiveChanges.map(change => change.titleId),
        effectiveChanges.map(change => change.qty),
        effectiveChanges.map(change => change.reservedQty ?? 0),
        source.reason,
        source.staffId,
        source.refId ?? null,
        source.refNumber ?? null,
        source.note ?? '',
        source.at ?? new Date(),
      ],
    );
    for (const handler of this.movementHandlers) await handler(manager, source, effectiveChanges);
  }
}
