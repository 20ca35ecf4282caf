import type {RouteTable} from '../route-table.js';

export default {
  'GET /reports/margin': {access: 'managers'},
  'GET /reports/slow-stock': {access: 'managers'},
  'GET /reports/stock-value': {access: 'managers'},
  'GET /reports/summary': {access: 'managers'},
  'GET /reports/takings': {access: 'managers'},
  'GET /reports/tax': {access: 'managers'},
  'GET /reports/titles': {access: 'managers'},
} satisfies RouteTable;
