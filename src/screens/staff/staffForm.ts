import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {ROLE_LABELS, ROLES, type Role} from '#domain/permissions';
import {canManageRole} from '#domain/staff';
import {createTextSchema} from '../../utils/fieldSchemas';

export const staffFormSchema = z.object({
  name: createTextSchema(LIMITS.nameLength, 'Enter their name.'),
  role: z.enum(ROLES),
});

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  owner: 'Does everything, and adds or changes managers and owners.',
  manager: 'Also sets prices, approves returns, sees reports and looks after booksellers.',
  bookseller: 'Sells, takes returns and looks after stock and orders.',
};

/** Returns the roles that `actorRole` may give. */
export function getRoleOptions(actorRole: Role) {
  return ROLES.filter(role => canManageRole(actorRole, role)).map(role => ({value: role, label: ROLE_LABELS[role]}));
}
