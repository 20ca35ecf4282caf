import type {RouteTable} from '../route-table.js';

export default {
  'GET /catalogue/changes': {access: 'staff'},
  'GET /catalogue/popular': {access: 'staff'},
  'GET /stocktakes': {access: 'staff'},
  'POST /stocktakes': {access: 'staff'},
  'GET /stocktakes/{id}': {access: 'staff'},
  'POST /stocktakes/{id}/cancellation': {access: 'managers'},
  'GET /stocktakes/{id}/counts': {access: 'staff'},
  'POST /stocktakes/{id}/counts': {
    access: 'staff',
    buildBody: ({clientId, titleId}) => ({counts: [{clientId, titleId, qty: 1}]}),
  },
  'POST /stocktakes/{id}/posting': {access: 'managers'},
  'GET /stocktakes/{id}/progress': {access: 'staff'},
  'GET /stocktakes/{id}/review': {access: 'staff'},
  'GET /stocktakes/{id}/review/lines': {access: 'staff', query: {group: 'difference'}},
  'GET /titles': {access: 'staff'},
  'POST /titles': {access: 'staff'},
  'GET /titles/counts': {access: 'staff'},
  'GET /titles/{id}': {access: 'staff'},
  'PATCH /titles/{id}': {access: 'staff'},
  'POST /titles/{id}/adjustments': {access: 'staff', buildBody: ({clientId}) => ({clientId, qty: 1, reason: 'Found'})},
  'PUT /titles/{id}/cover': {access: 'staff', hasImage: true},
  'DELETE /titles/{id}/cover': {access: 'staff'},
  'GET /titles/{id}/movements': {access: 'staff'},
  'GET /titles/{id}/open-orders': {access: 'staff'},
} satisfies RouteTable;
