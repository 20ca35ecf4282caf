import {hasPermission, type Role} from './permissions.ts';

export const PIN_LENGTH = 6;

/** Returns whether `actorRole` may add or change a person who has, or is given, `role`. */
export function canManageRole(actorRole: Role, role: Role): boolean {
  return hasPermission(actorRole, 'staff:write') && (actorRole === 'owner' || role === 'bookseller');
}
