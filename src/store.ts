import {combineReducers, configureStore, type ThunkAction, type UnknownAction} from '@reduxjs/toolkit';
import {FLUSH, PAUSE, PERSIST, persistReducer, PURGE, REGISTER, REHYDRATE} from 'redux-persist';
import {basketPromptSlice} from './features/basket/basketPromptSlice';
import {basketSlice} from './features/basket/basketSlice';
import {cardPaymentsSlice} from './features/cardPayments/cardPaymentsSlice';
import {checkoutSlice} from './features/checkout/checkoutSlice';
import {deliveryCountsSlice} from './features/deliveries/deliveryCountsSlice';
import {devicesSlice} from './features/devices/devicesSlice';
import {preferencesSlice} from './features/preferences/preferencesSlice';
import {sessionSlice} from './features/session/sessionSlice';
import {stocktakeSlice} from './features/stocktake/stocktakeSlice';
import {toastSlice} from './features/toast/toastSlice';
import type {AppServices} from './platform/AppServices';
import {api} from './services/api';
import {connectivitySlice} from './sync/connectivitySlice';
import {parkedBasketsSlice} from './sync/parkedBasketsSlice';
import {unsentSalesSlice} from './sync/unsentSalesSlice';

export function createStore(services: AppServices) {
  // A change to a persisted slice's shape needs a higher `version` and a `migrate` function.
  // `timeout: 0` waits for slow storage; redux-persist's default would overwrite it with the initial state.
  const createPersistConfig = (key: string) => ({key, version: 1, storage: services.storage, timeout: 0});

  return configureStore({
    reducer: combineReducers({
      [api.reducerPath]: api.reducer,
      basket: persistReducer(createPersistConfig('basket'), basketSlice.reducer),
      basketPrompt: basketPromptSlice.reducer,
      cardPayments: persistReducer(
        {...createPersistConfig('cardPayments'), blacklist: ['activeIds']},
        cardPaymentsSlice.reducer,
      ),
      checkout: persistReducer(createPersistConfig('checkout'), checkoutSlice.reducer),
      connectivity: connectivitySlice.reducer,
      deliveryCounts: persistReducer(createPersistConfig('deliveryCounts'), deliveryCountsSlice.reducer),
      devices: persistReducer(createPersistConfig('devices'), devicesSlice.reducer),
      parkedBaskets: persistReducer(createPersistConfig('parkedBaskets'), parkedBasketsSlice.reducer),
      preferences: persistReducer(createPersistConfig('preferences'), preferencesSlice.reducer),
      session: persistReducer(
        {...createPersistConfig('session'), blacklist: ['token', 'identityRequestId']},
        sessionSlice.reducer,
      ),
      stocktake: persistReducer(
        {...createPersistConfig('stocktake'), whitelist: ['pendingCounts']},
        stocktakeSlice.reducer,
      ),
      toast: toastSlice.reducer,
      unsentSales: persistReducer(createPersistConfig('unsentSales'), unsentSalesSlice.reducer),
    }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: {
          ignoredActions: [FLUSH, REHYDRATE, PAUSE, PERSIST, PURGE, REGISTER],
          ignoredPaths: [api.reducerPath],
        },
      }).concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
