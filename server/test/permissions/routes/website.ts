import type {RouteTable} from '../route-table.js';

export default {
  'GET /web-orders': {access: 'staff'},
  'GET /web-orders/counts': {access: 'staff'},
  'GET /web-orders/{id}': {access: 'staff'},
  'POST /web-orders/{id}/cancel': {access: 'staff'},
  'POST /web-orders/{id}/collected': {access: 'staff'},
  'POST /web-orders/{id}/dismiss-warning': {access: 'managers'},
  'POST /web-orders/{id}/picked': {access: 'staff'},
  'POST /web-orders/{id}/ready': {access: 'staff'},
  'POST /web-orders/{id}/refunds/{refundId}/retry': {access: 'managers'},
  'POST /web-orders/{id}/refunds/{refundId}/settle': {access: 'managers'},
  'POST /web-orders/{id}/shipped': {access: 'staff'},
  'GET /website': {access: 'staff'},
  'PATCH /website': {access: 'managers'},
  'POST /website/titles': {access: 'managers'},
} satisfies RouteTable;
