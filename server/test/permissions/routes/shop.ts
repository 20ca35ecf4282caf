import type {RouteTable} from '../route-table.js';

export default {
  'GET /health': {access: 'public'},
  'GET /shop': {access: 'staff'},
  'POST /shop': {access: 'session'},
  'PATCH /shop': {access: 'managers'},
} satisfies RouteTable;
