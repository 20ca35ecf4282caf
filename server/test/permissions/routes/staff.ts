import type {RouteTable} from '../route-table.js';

export default {
  'GET /auth/session': {access: 'session'},
  'DELETE /auth/session': {access: 'session'},
  'POST /auth/start': {access: 'public'},
  'POST /auth/switch': {access: 'staff'},
  'POST /auth/verify': {access: 'public'},
  'GET /staff': {access: 'staff'},
  'POST /staff': {access: 'managers'},
  'PATCH /staff/{id}': {access: 'managers'},
  'PUT /staff/{id}/pin': {access: 'staff', buildBody: () => ({pin: '123456'})},
} satisfies RouteTable;
