import type {RouteTable} from '../route-table.js';

export default {
  'GET /exports/customers': {access: 'managers'},
  'GET /exports/movements': {access: 'managers'},
  'GET /exports/sales': {access: 'managers'},
  'GET /exports/titles': {access: 'managers'},
  'GET /imports': {access: 'managers'},
  'POST /imports': {access: 'managers', query: {kind: 'titles'}},
  'DELETE /imports/{id}': {access: 'managers'},
  'POST /imports/{id}/preview': {access: 'managers'},
  'GET /imports/{id}/refused-rows': {access: 'managers'},
  'GET /imports/{id}/rows': {access: 'managers', query: {filter: 'create'}},
  'POST /imports/{id}/start': {access: 'managers'},
  'GET /reference-titles/count': {access: 'managers'},
  'POST /reference-titles/onix': {access: 'managers'},
  'GET /reference-titles/{isbn}': {access: 'staff'},
} satisfies RouteTable;
