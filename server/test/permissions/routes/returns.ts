import type {RouteTable} from '../route-table.js';

export default {
  'GET /cash-ups': {access: 'staff'},
  'POST /cash-ups': {access: 'staff'},
  'GET /cash-ups/{id}': {access: 'staff'},
  'POST /cash-ups/{id}/close': {access: 'staff', buildBody: () => ({countedCash: 0})},
  'POST /cash-ups/{id}/movements': {
    access: 'staff',
    buildBody: ({clientId}) => ({clientId, direction: 'in', amount: 100, reason: 'Float'}),
  },
  'GET /returns': {access: 'staff'},
  'POST /returns': {access: 'staff'},
  'GET /returns/{id}': {access: 'staff'},
  'POST /returns/{id}/refunds': {access: 'staff', buildBody: ({clientId}) => ({clientId, refundMethod: 'cash'})},
} satisfies RouteTable;
