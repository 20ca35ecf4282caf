import {ReportsScreen} from '../screens/reports/ReportsScreen';
import {SECTION_OPTIONS, Stack} from './Stack';

export type ReportRoutes = {
  Reports: undefined;
};

export const reportScreens = (
  <>
    <Stack.Screen name="Reports" component={ReportsScreen} options={SECTION_OPTIONS} />
  </>
);
