import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {selectCheckout} from '../../features/checkout/checkoutSlice';
import {useAppSelector} from '../../hooks/useStore';

/** Reopens the Payment screen for a sale that was being paid when the app stopped. */
export function useResumePayment(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasOpenSale = useAppSelector(state => selectCheckout(state).sale !== null);
  useEffect(() => {
    if (isFocused && hasOpenSale) navigation.navigate('Payment');
  }, [navigation, isFocused, hasOpenSale]);
}
