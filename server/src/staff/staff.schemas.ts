import {z} from 'zod';
import {ROLES} from '../domain/permissions.js';

export const staffSchema = z
  .object({
    id: z.string(),
    shopId: z.string(),
    email: z.string(),
    name: z.string(),
    role: z.enum(ROLES),
    active: z.boolean(),
  })
  .meta({id: 'Staff'});
