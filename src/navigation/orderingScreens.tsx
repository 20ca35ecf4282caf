import {OrderingScreen} from '../screens/ordering/OrderingScreen';
import {SECTION_OPTIONS, Stack} from './Stack';

export type OrderingRoutes = {
  Ordering: undefined;
};

export const orderingScreens = (
  <>
    <Stack.Screen name="Ordering" component={OrderingScreen} options={SECTION_OPTIONS} />
  </>
);
