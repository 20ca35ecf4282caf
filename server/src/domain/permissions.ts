export const ROLES = ['owner', 'manager', 'bookseller'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {owner: 'Owner', manager: 'Manager', bookseller: 'Bookseller'};

const MANAGER_ROLES: readonly Role[] = ['owner', 'manager'];

const ROLES_BY_PERMISSION = {
  'shop:read': ROLES,
  'shop:write': MANAGER_ROLES,
  'staff:write': MANAGER_ROLES,
  'titles:write': ROLES,
  'titles:archive': MANAGER_ROLES,
  'prices:write': MANAGER_ROLES,
  'stock:adjust': ROLES,
  'stocktakes:post': MANAGER_ROLES,
  'sales:write': ROLES,
  'sales:void': MANAGER_ROLES,
  'sales:review': MANAGER_ROLES,
  'customers:write': ROLES,
  'customers:credit': MANAGER_ROLES,
  'customers:erase': MANAGER_ROLES,
  'returns:write': ROLES,
  'returns:approve': MANAGER_ROLES,
  'cashUps:write': ROLES,
  'reports:read': MANAGER_ROLES,
  'suppliers:write': MANAGER_ROLES,
  'ordering:write': ROLES,
  'webOrders:write': ROLES,
  'website:write': MANAGER_ROLES,
  'data:import': MANAGER_ROLES,
  'data:export': MANAGER_ROLES,
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const permittedRoles: readonly Role[] = ROLES_BY_PERMISSION[permission];
  return permittedRoles.includes(role);
}
