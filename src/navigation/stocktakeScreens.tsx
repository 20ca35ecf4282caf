import {StocktakeCountScreen} from '../screens/stocktake/StocktakeCountScreen';
import {StocktakeReviewScreen} from '../screens/stocktake/StocktakeReviewScreen';
import {StocktakesScreen} from '../screens/stocktake/StocktakesScreen';
import {Stack} from './Stack';

type StocktakeParams = {stocktakeId: string; location: string};

export type StocktakeRoutes = {
  Stocktakes: undefined;
  StocktakeCount: StocktakeParams;
  StocktakeReview: StocktakeParams;
};

export const stocktakeScreens = (
  <>
    <Stack.Screen name="Stocktakes" component={StocktakesScreen} />
    <Stack.Screen name="StocktakeCount" component={StocktakeCountScreen} />
    <Stack.Screen name="StocktakeReview" component={StocktakeReviewScreen} />
  </>
);
