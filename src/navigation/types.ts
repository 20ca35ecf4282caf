import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {CustomerRoutes} from './customerScreens';
import type {DeviceRoutes} from './deviceScreens';
import type {ImportRoutes} from './importScreens';
import type {InventoryRoutes} from './inventoryScreens';
import type {OnlineRoutes} from './onlineScreens';
import type {OrderingRoutes} from './orderingScreens';
import type {ReportRoutes} from './reportScreens';
import type {SaleRoutes} from './saleScreens';
import type {SettingsRoutes} from './settingsScreens';
import type {StocktakeRoutes} from './stocktakeScreens';
import type {TillRoutes} from './tillScreens';

export type RootStackParamList = {SignIn: undefined; ShopSetup: undefined} & CustomerRoutes &
  DeviceRoutes &
  ImportRoutes &
  InventoryRoutes &
  OnlineRoutes &
  OrderingRoutes &
  ReportRoutes &
  SaleRoutes &
  SettingsRoutes &
  StocktakeRoutes &
  TillRoutes;

export type RouteName = keyof RootStackParamList;

export type RouteProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
