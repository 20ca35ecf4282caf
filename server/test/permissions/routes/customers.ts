import type {RouteTable} from '../route-table.js';

export default {
  'GET /customers': {access: 'staff'},
  'POST /customers': {access: 'staff'},
  'GET /customers/counts': {access: 'staff'},
  'GET /customers/{id}': {access: 'staff'},
  'PATCH /customers/{id}': {access: 'staff'},
  'GET /customers/{id}/entries': {access: 'staff'},
  'POST /customers/{id}/erase': {access: 'managers'},
  'POST /customers/{id}/payments': {
    access: 'staff',
    buildBody: ({clientId}) => ({clientId, tender: 'cash', amount: 100}),
  },
  'POST /customers/{id}/payments/{paymentId}/reversal': {access: 'managers', buildBody: ({clientId}) => ({clientId})},
  'POST /customers/{id}/payouts': {
    access: 'managers',
    buildBody: ({clientId}) => ({clientId, tender: 'cash', amount: 100}),
  },
  'GET /customers/{id}/statement': {access: 'staff'},
} satisfies RouteTable;
