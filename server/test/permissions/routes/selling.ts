import type {RouteTable} from '../route-table.js';

export default {
  'GET /card-terminals/assignment': {access: 'staff'},
  'PUT /card-terminals/assignment': {access: 'staff'},
  'DELETE /card-terminals/assignment/{tillId}': {access: 'staff'},
  'GET /parked-baskets': {access: 'staff'},
  'POST /parked-baskets': {access: 'staff'},
  'POST /parked-baskets/{id}/resumption': {access: 'staff'},
  'GET /payments/stale': {access: 'staff'},
  'POST /payments/{id}/settlement': {access: 'staff', buildBody: () => ({status: 'succeeded'})},
  'GET /price-differences': {access: 'managers'},
  'POST /receipt-emails': {access: 'staff'},
  'GET /removed-sales': {access: 'managers'},
  'POST /removed-sales': {access: 'managers'},
  'GET /sales': {access: 'staff'},
  'POST /sales': {access: 'staff'},
  'GET /sales/{id}': {access: 'staff'},
  'POST /sales/{id}/abandon': {access: 'staff'},
  'GET /sales/{id}/details': {access: 'staff'},
  'POST /sales/{id}/payments': {access: 'staff', buildBody: ({clientId}) => ({clientId, tender: 'cash', amount: 100})},
  'POST /sales/{id}/refunds': {access: 'staff', buildBody: ({clientId}) => ({clientId})},
  'POST /sales/{id}/void': {access: 'staff'},
} satisfies RouteTable;
