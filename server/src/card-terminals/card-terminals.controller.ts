import {Body, Controller, Delete, Get, Put, Query} from '@nestjs/common';
import {CurrentActor, type Actor} from '../auth/actor.js';
import {Endpoint, IdParam} from '../common/endpoint.decorator.js';
import {
  assignTerminalSchema,
  terminalAssignmentSchema,
  terminalQuerySchema,
  type AssignTerminalBody,
  type TerminalQuery,
} from './card-terminals.schemas.js';
import {CardTerminalsService} from './card-terminals.service.js';

@Controller('card-terminals/assignment')
export class CardTerminalsController {
  constructor(private readonly terminals: CardTerminalsService) {}

  @Get()
  @Endpoint({
    summary: 'Get the till that a card terminal belongs to',
    access: 'shop:read',
    response: terminalAssignmentSchema,
    tags: ['Devices'],
  })
  getTerminalAssignment(@CurrentActor() actor: Actor, @Query({schema: terminalQuerySchema}) query: TerminalQuery) {
    return this.terminals.getAssignment(actor, query.terminalId);
  }

  @Put()
  @Endpoint({
    summary: "Assign a card terminal to a till; a manager can move another till's",
    access: 'sales:write',
    response: terminalAssignmentSchema,
    tags: ['Devices'],
  })
  assignTerminal(@CurrentActor() actor: Actor, @Body({schema: assignTerminalSchema}) body: AssignTerminalBody) {
    return this.terminals.assignTerminal(actor, body);
  }

  @Delete(':tillId')
  @Endpoint({
    summary: "Release a till's card terminal",
    access: 'sales:write',
    response: terminalAssignmentSchema,
    tags: ['Devices'],
  })
  releaseTerminal(@CurrentActor() actor: Actor, @IdParam('tillId') tillId: string) {
    return this.terminals.releaseTerminal(actor, tillId);
  }
}
