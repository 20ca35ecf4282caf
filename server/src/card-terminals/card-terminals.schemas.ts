import {z} from 'zod';
import {createTextSchema, idSchema} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';

export const terminalQuerySchema = z.object({terminalId: createTextSchema(LIMITS.nameLength).min(1)});
export type TerminalQuery = z.infer<typeof terminalQuerySchema>;

export const assignTerminalSchema = terminalQuerySchema
  .extend({tillId: idSchema, isMove: z.boolean().default(false)})
  .meta({id: 'AssignTerminalBody'});
export type AssignTerminalBody = z.infer<typeof assignTerminalSchema>;

export const terminalAssignmentSchema = z.object({tillId: z.string().nullable()}).meta({id: 'TerminalAssignment'});
export type TerminalAssignment = z.infer<typeof terminalAssignmentSchema>;
