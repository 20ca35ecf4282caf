import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {allowBlank, createTextSchema, emailSchema} from '../../utils/fieldSchemas';

export const contactFormSchema = z.object({
  name: createTextSchema(LIMITS.nameLength, 'Enter a name.'),
  email: allowBlank(emailSchema).transform(email => email ?? ''),
  phone: createTextSchema(LIMITS.shortTextLength),
});
