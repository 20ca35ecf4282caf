import {z} from 'zod';
import {formatDecimal} from '#domain/money';
import {TIME_OF_DAY_PATTERN, WEBSITE_LIMITS, WEEKDAY_NAMES} from '#domain/website';
import type {WebsiteSettings} from '../../services/api';
import {
  allowBlank,
  createIntegerSchema,
  createMoneySchema,
  createTextSchema,
  optionalEmailSchema,
} from '../../utils/fieldSchemas';

const DEFAULT_HOURS = {opens: '09:00', closes: '17:30'};

/** Converts `9`, `930`, `9.30` or `09:30` to `HH:mm`. Returns null for anything else. */
export function parseTimeOfDay(text: string): string | null {
  const [, hours = '', minutes = '00'] = /^(\d{1,2}?)(?:[:.,]?(\d\d))?$/.exec(text.trim()) ?? [];
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  return hours !== '' && TIME_OF_DAY_PATTERN.test(time) ? time : null;
}

/** Parses to null for a closed day, whose times are ignored. */
const daySchema = z.object({isOpen: z.boolean(), opens: z.string(), closes: z.string()}).transform((day, context) => {
  if (!day.isOpen) return null;
  const opens = parseTimeOfDay(day.opens);
  const closes = parseTimeOfDay(day.closes);
  if (opens !== null && closes !== null && opens < closes) return {opens, closes};
  const message = opens === null ? 'Enter a time such as 09:00.' : 'Enter a later time, such as 17:30.';
  context.addIssue({code: 'custom', path: [opens === null ? 'opens' : 'closes'], message});
  return z.NEVER;
});

export function createWebsiteFormSchema(currency: string) {
  return z.object({
    webPublished: z.boolean(),
    headline: createTextSchema(WEBSITE_LIMITS.headlineLength),
    webBlurb: createTextSchema(WEBSITE_LIMITS.blurbLength),
    contactEmail: optionalEmailSchema,
    openingHours: z
      .array(daySchema)
      .transform(days => days.flatMap((hours, dayIndex) => (hours ? [{weekday: dayIndex + 1, ...hours}] : []))),
    collectionEnabled: z.boolean(),
    deliveryEnabled: z.boolean(),
    shippingFee: allowBlank(createMoneySchema(currency)).transform(fee => fee ?? 0),
    collectionDays: createIntegerSchema(1, WEBSITE_LIMITS.collectionDays),
    terms: createTextSchema(WEBSITE_LIMITS.policyLength),
    privacy: createTextSchema(WEBSITE_LIMITS.policyLength),
  });
}

export type WebsiteFormInput = z.input<ReturnType<typeof createWebsiteFormSchema>>;
export type WebsiteFormOutput = z.output<ReturnType<typeof createWebsiteFormSchema>>;

export function convertSettingsToInput(settings: WebsiteSettings, currency: string): WebsiteFormInput {
  return {
    ...settings,
    openingHours: WEEKDAY_NAMES.map((_name, dayIndex) => {
      const hours = settings.openingHours.find(day => day.weekday === dayIndex + 1);
      const {opens, closes} = hours ?? DEFAULT_HOURS;
      return {isOpen: hours !== undefined, opens, closes};
    }),
    shippingFee: formatDecimal(settings.shippingFee, currency),
    collectionDays: String(settings.collectionDays),
  };
}
