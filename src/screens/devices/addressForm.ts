import {z} from 'zod';
import type {DeviceAddress} from '../../platform/Transport';
import {createIntegerSchema} from '../../utils/fieldSchemas';

const MAX_PORT = 65_535;

const passwordSchema = z.string().regex(/^\d{6}$/, 'Enter the six digits from your card reader’s provider.');

export const connectionFormSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('tcp'),
      host: z
        .string()
        .trim()
        .regex(/^[a-z\d][a-z\d.-]{0,99}$/i, 'Enter an address such as 192.168.1.40.'),
      port: createIntegerSchema(1, MAX_PORT),
      password: passwordSchema,
    }),
    z.object({
      kind: z.literal('bluetooth'),
      address: z.string().min(1, 'Choose a device.'),
      name: z.string(),
      password: passwordSchema,
    }),
  ])
  .transform(({password, ...address}) => ({password, address}));

export type Connection = z.output<typeof connectionFormSchema>;

export function formatAddress(address: DeviceAddress): string {
  return address.kind === 'tcp' ? `${address.host}:${address.port}` : address.name;
}
