import {Injectable, Logger} from '@nestjs/common';
import type {EntityManager} from 'typeorm';
import type {ReservationKind} from '../domain/sales.js';
import type {Sale} from './sale.entity.js';

export interface ReservedLine {
  titleId: string;
  /** The price agreed with the customer, which the sale may charge in place of the title's. */
  unitPrice?: number;
}

export interface ReservationHandler {
  /** Locks the order and returns its lines, or null if the shop has no such order awaiting payment. Must not throw. */
  lockReservation(manager: EntityManager, shopId: string, id: string): Promise<ReservedLine[] | null>;
  /** Releases the order's reserved copies and closes it. Its titles are locked, and `sale` has lowered `onHand`. */
  completeReservation(manager: EntityManager, id: string, sale: Sale): Promise<void>;
  /** Reserves the order's copies again if the voided `sale` collected all of them. The order and titles are locked. */
  reopenReservation(manager: EntityManager, id: string, sale: Sale): Promise<void>;
}

type ReservationLink = Pick<Sale, 'shopId' | 'reservationKind' | 'reservationId'>;

/** Connects a sale to the order that it pays for, without depending on the order's module. */
@Injectable()
export class ReservationsService {
  private readonly logger = new Logger(ReservationsService.name);
  private readonly handlers = new Map<ReservationKind | null, ReservationHandler>();

  registerHandler(kind: ReservationKind, handler: ReservationHandler): void {
    this.handlers.set(kind, handler);
  }

  async lockReservation(manager: EntityManager, link: ReservationLink): Promise<ReservedLine[] | null> {
    const handler = this.handlers.get(link.reservationKind);
    return handler && link.reservationId ? handler.lockReservation(manager, link.shopId, link.reservationId) : null;
  }

  /** Runs in a savepoint and never throws: the money has been taken, so the sale must be stored regardless. */
  async completeReservation(manager: EntityManager, sale: Sale): Promise<void> {
    const {reservationKind, reservationId} = sale;
    const handler = this.handlers.get(reservationKind);
    if (!handler || !reservationId) return;
    try {
      await manager.transaction(savepoint => handler.completeReservation(savepoint, reservationId, sale));
    } catch (error) {
      this.logger.error(`Sale ${sale.id} could not complete ${reservationKind} ${reservationId}: ${String(error)}`);
    }
  }

  async reopenReservation(manager: EntityManager, sale: Sale): Promise<void> {
    if (!sale.reservationId) return;
    await this.handlers.get(sale.reservationKind)?.reopenReservation(manager, sale.reservationId, sale);
  }
}
