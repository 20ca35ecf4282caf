import {z} from 'zod';
import {amountSchema, blankableEmailSchema, createTextSchema, idSchema} from '../common/schemas.js';
import {TIME_OF_DAY_PATTERN, WEBSITE_LIMITS} from '../domain/website.js';
import {listTitlesSchema} from '../titles/titles.schemas.js';

const MAX_TITLE_ID_COUNT = 10_000;

const timeSchema = z.string().regex(TIME_OF_DAY_PATTERN);
const openingHoursSchema = z.object({weekday: z.int32().min(1).max(7), opens: timeSchema, closes: timeSchema});

export const updateWebsiteSettingsSchema = z
  .object({
    webPublished: z.boolean(),
    headline: createTextSchema(WEBSITE_LIMITS.headlineLength),
    webBlurb: createTextSchema(WEBSITE_LIMITS.blurbLength),
    contactEmail: blankableEmailSchema,
    openingHours: z
      .array(openingHoursSchema.refine(({opens, closes}) => opens < closes, 'opens must be before closes'))
      .refine(days => new Set(days.map(day => day.weekday)).size === days.length, 'weekday must be unique'),
    collectionEnabled: z.boolean(),
    deliveryEnabled: z.boolean(),
    shippingFee: amountSchema,
    collectionDays: z.int32().min(1).max(WEBSITE_LIMITS.collectionDays),
    terms: createTextSchema(WEBSITE_LIMITS.policyLength),
    privacy: createTextSchema(WEBSITE_LIMITS.policyLength),
  })
  .partial()
  .meta({id: 'UpdateWebsiteSettingsBody'});
export type UpdateWebsiteSettingsBody = z.infer<typeof updateWebsiteSettingsSchema>;

export const websiteSettingsSchema = z
  .object({
    webPublished: z.boolean(),
    headline: z.string(),
    webBlurb: z.string(),
    contactEmail: z.string(),
    openingHours: z.array(openingHoursSchema),
    collectionEnabled: z.boolean(),
    deliveryEnabled: z.boolean(),
    shippingFee: z.int(),
    collectionDays: z.int(),
    terms: z.string(),
    privacy: z.string(),
    publicUrl: z.string(),
    onlinePaymentAvailable: z.boolean(),
  })
  .meta({id: 'WebsiteSettings'});

export const setTitlesOnWebSchema = z
  .object({
    onWeb: z.boolean(),
    titleIds: z.array(idSchema).max(MAX_TITLE_ID_COUNT).optional(),
    matching: listTitlesSchema.pick({q: true, filter: true}).optional(),
  })
  .refine(({titleIds, matching}) => !titleIds !== !matching, 'exactly one of titleIds and matching is required')
  .meta({id: 'SetTitlesOnWebBody'});
export type SetTitlesOnWebBody = z.infer<typeof setTitlesOnWebSchema>;

export const changedTitlesSchema = z.object({changedCount: z.int()}).meta({id: 'ChangedTitles'});
