import {z} from 'zod';
import {createPageSchema} from '../common/pagination.js';
import {createTextSchema, emailSchema, idSchema} from '../common/schemas.js';
import {LIMITS} from '../domain/limits.js';
import {ROLES} from '../domain/permissions.js';
import {PIN_LENGTH} from '../domain/staff.js';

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

export const staffPageSchema = createPageSchema(
  staffSchema.extend({hasPin: z.boolean()}).meta({id: 'StaffListItem'}),
).meta({id: 'StaffPage'});

const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
const pinSchema = z.string().length(PIN_LENGTH).regex(/^\d+$/);

export const createStaffSchema = z
  .object({email: emailSchema, name: nameSchema, role: z.enum(ROLES)})
  .meta({id: 'CreateStaffBody'});
export type CreateStaffBody = z.infer<typeof createStaffSchema>;

export const updateStaffSchema = z
  .object({name: nameSchema, role: z.enum(ROLES), active: z.boolean()})
  .partial()
  .meta({id: 'UpdateStaffBody'});
export type UpdateStaffBody = z.infer<typeof updateStaffSchema>;

export const setPinSchema = z.object({pin: pinSchema}).meta({id: 'SetPinBody'});
export type SetPinBody = z.infer<typeof setPinSchema>;

export const pinCredentialsSchema = z.object({staffId: idSchema, pin: pinSchema}).meta({id: 'PinCredentials'});
export type PinCredentials = z.infer<typeof pinCredentialsSchema>;

/** The optional `approval` field of a request that may need a manager. It is valid for that one request. */
export const approvalSchema = pinCredentialsSchema;
export type Approval = z.infer<typeof approvalSchema>;
