import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useAppSelector} from '../hooks/useStore';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {ShopSetupScreen} from '../screens/settings/ShopSetupScreen';
import {useTheme} from '../theme/ThemeScope';
import {customerScreens} from './customerScreens';
import {deviceScreens} from './deviceScreens';
import {importScreens} from './importScreens';
import {inventoryScreens} from './inventoryScreens';
import {onlineScreens} from './onlineScreens';
import {orderingScreens} from './orderingScreens';
import {reportScreens} from './reportScreens';
import {saleScreens} from './saleScreens';
import {settingsScreens} from './settingsScreens';
import {Stack} from './Stack';
import {stocktakeScreens} from './stocktakeScreens';
import {tillScreens} from './tillScreens';

export function RootNavigator() {
  const {scheme, colors} = useTheme();
  const staff = useAppSelector(state => state.session.staff);
  const stage = useAppSelector(({session}) => {
    if (!session.token) return 'signedOut';
    return session.shop ? 'trading' : 'needsShop';
  });
  return (
    <NavigationContainer key={stage} theme={scheme === 'dark' ? DarkTheme : DefaultTheme}>
      <Stack.Navigator screenOptions={{headerShown: false, contentStyle: {backgroundColor: colors.background}}}>
        {stage === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {stage === 'needsShop' && <Stack.Screen name="ShopSetup" component={ShopSetupScreen} />}
        {stage === 'trading' && tillScreens}
        {stage === 'trading' && (
          // A new key closes these screens, which the next person or role may not be allowed to see.
          <Stack.Group navigationKey={`${staff?.id}/${staff?.role}`}>
            {customerScreens}
            {deviceScreens}
            {importScreens}
            {inventoryScreens}
            {onlineScreens}
            {orderingScreens}
            {reportScreens}
            {saleScreens}
            {settingsScreens}
            {stocktakeScreens}
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
