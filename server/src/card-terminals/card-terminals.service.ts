import {Injectable} from '@nestjs/common';
import {DataSource, Not} from 'typeorm';
import {assertPermission, type Actor} from '../auth/actor.js';
import {ConflictError} from '../common/errors.js';
import {CardTerminal} from './card-terminal.entity.js';
import type {AssignTerminalBody, TerminalAssignment} from './card-terminals.schemas.js';

@Injectable()
export class CardTerminalsService {
  constructor(private readonly dataSource: DataSource) {}

  async getAssignment({shop}: Actor, terminalId: string): Promise<TerminalAssignment> {
    const terminal = await this.dataSource.manager.findOneBy(CardTerminal, {shopId: shop.id, terminalId});
    return {tillId: terminal?.tillId ?? null};
  }

  /** Also releases the till's previous terminal. */
  assignTerminal(actor: Actor, {terminalId, tillId, isMove}: AssignTerminalBody): Promise<TerminalAssignment> {
    if (isMove) assertPermission(actor, 'shop:write');
    const shopId = actor.shop.id;
    return this.dataSource.transaction(async manager => {
      const [assignment] = await manager.query<TerminalAssignment[]>(
        `INSERT INTO card_terminal (shop_id, terminal_id, till_id) VALUES ($1, $2, $3)
         ON CONFLICT (shop_id, terminal_id) DO UPDATE SET till_id = $3 WHERE card_terminal.till_id = $3 OR $4
         RETURNING till_id AS "tillId"`,
        [shopId, terminalId, tillId, isMove],
      );
      if (!assignment) throw new ConflictError('TERMINAL_IN_USE', `terminalId ${terminalId} belongs to another till`);
      await manager.delete(CardTerminal, {shopId, tillId, terminalId: Not(terminalId)});
      return assignment;
    });
  }

  async releaseTerminal({shop}: Actor, tillId: string): Promise<TerminalAssignment> {
    await this.dataSource.manager.delete(CardTerminal, {shopId: shop.id, tillId});
    return {tillId: null};
  }
}
