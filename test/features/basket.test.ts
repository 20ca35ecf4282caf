import {promptOpened} from '../../src/features/basket/basketPromptSlice';
import {addReservation, applyBasketChange, attachCustomer} from '../../src/features/basket/basketThunks';
import {saleOpened} from '../../src/features/checkout/checkoutSlice';
import {signedIn} from '../../src/features/session/sessionSlice';
import {createStore} from '../../src/store';
import {createTestServices} from '../support/createTestServices';
import {buildShop, buildStaff, buildTitle} from '../support/factories';

const RESERVED_LINE = {titleId: 'title-2', title: 'Emma', qty: 1, unitPrice: 800, taxRatePct: null};

describe('The basket', () => {
  it.each([
    ['title', applyBasketChange({title: buildTitle(), unitPrice: 1000})],
    ['reservation', addReservation({kind: 'specialOrder', id: 'order-1'}, [RESERVED_LINE])],
    ['customer', attachCustomer({id: 'customer-1', name: 'Abbey School', discountPct: 10, shopId: 'shop-1'})],
  ])('rejects a %s once its sale is on the server', (_name, change) => {
    const store = createStore(createTestServices());
    store.dispatch(applyBasketChange({title: buildTitle(), unitPrice: 1000}));
    const {basket} = store.getState();
    store.dispatch(saleOpened({basketId: basket.clientId, sale: {id: 'sale-1', payments: []}}));

    store.dispatch(change);

    expect(store.getState().basket).toEqual(basket);
  });

  it('drops the prompts of the previous session at sign-in', () => {
    const store = createStore(createTestServices());
    store.dispatch(promptOpened({kind: 'openPrice', title: buildTitle({shopId: 'shop-1'})}));

    store.dispatch(signedIn({token: 'token-2', staff: buildStaff(), shop: buildShop({id: 'shop-2'})}));

    expect(store.getState().basketPrompt).toEqual([]);
  });
});
