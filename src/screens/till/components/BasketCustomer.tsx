import {useState} from 'react';
import {Pressable, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {CustomerPickerSheet} from '../../../components/CustomerPickerSheet';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {customerDetached} from '../../../features/basket/basketSlice';
import {attachCustomer} from '../../../features/basket/basketThunks';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';

function AttachCustomerButton({onPress}: {onPress: () => void}) {
  const offlineReason = useOfflineReason();
  const color = offlineReason ? 'textSecondary' : 'primaryText';
  return (
    <Pressable
      role="button"
      aria-label="Attach customer"
      accessibilityHint={offlineReason}
      disabled={Boolean(offlineReason)}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-2.5 rounded-control border border-dashed border-borderStrong px-4 active:opacity-70">
      <Icon name="account-plus-outline" size={22} color={color} />
      <Text variant="bodyStrong" color={color} className="flex-1">
        Attach customer
      </Text>
      {offlineReason && (
        <Text variant="footnote" color="textSecondary">
          {offlineReason}
        </Text>
      )}
    </Pressable>
  );
}

export function BasketCustomer() {
  const dispatch = useAppDispatch();
  const customer = useAppSelector(state => state.basket.customer);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      {customer ? (
        <View className="min-h-[52px] flex-row items-center gap-2.5 rounded-control bg-surfaceElevated pl-2">
          <Avatar name={customer.name} size={36} />
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={1}>
              {customer.name}
            </Text>
            {customer.discountPct > 0 && (
              <Text variant="footnote" color="textSecondary">
                {customer.discountPct}% standing discount
              </Text>
            )}
          </View>
          <Button
            variant="ghost"
            isIconOnly
            icon="close"
            label="Remove customer"
            onPress={() => dispatch(customerDetached())}
          />
        </View>
      ) : (
        <AttachCustomerButton onPress={() => setIsPicking(true)} />
      )}
      {isPicking && (
        <CustomerPickerSheet
          onSelect={selected => dispatch(attachCustomer(selected))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
