import {InventoryScreen} from '../screens/inventory/InventoryScreen';
import {AddTitleScreen, EditTitleScreen} from '../screens/inventory/TitleFormScreens';
import {SECTION_OPTIONS, Stack} from './Stack';

export type InventoryRoutes = {
  Inventory: {titleId?: string} | undefined;
  /** `code` is a scanned ISBN or barcode. `hasNoStock` is for a title that is yet to be ordered or received. */
  AddTitle: {code?: string; addsToBasket?: boolean; hasNoStock?: boolean} | undefined;
  EditTitle: {titleId: string};
};

export const inventoryScreens = (
  <>
    <Stack.Screen name="Inventory" component={InventoryScreen} options={SECTION_OPTIONS} />
    <Stack.Screen name="AddTitle" component={AddTitleScreen} />
    <Stack.Screen name="EditTitle" component={EditTitleScreen} />
  </>
);
