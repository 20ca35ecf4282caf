import {z} from 'zod';
import {emailSchema} from '../common/schemas.js';
import {shopSchema} from '../shops/shops.schemas.js';
import {staffSchema} from '../staff/staff.schemas.js';

export const startSignInSchema = z.object({email: emailSchema}).meta({id: 'StartSignInBody'});
export type StartSignInBody = z.infer<typeof startSignInSchema>;

export const verifySignInSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .trim()
      .regex(/^\d{6}$/),
  })
  .meta({id: 'VerifySignInBody'});
export type VerifySignInBody = z.infer<typeof verifySignInSchema>;

export const identitySchema = z
  .object({staff: staffSchema.nullable(), shop: shopSchema.nullable()})
  .meta({id: 'Identity'});

export const signInResultSchema = identitySchema.extend({token: z.string()}).meta({id: 'SignInResult'});
