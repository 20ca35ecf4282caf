import {useState} from 'react';
import {LIMITS} from '#domain/limits';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/form/TextField';
import {Sheet} from '../../../components/Sheet';
import {useShopSync} from '../../../context/ShopSyncContext';
import {getDefaultLabel, parkBasket} from '../../../features/basket/parkingThunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useToast} from '../../../hooks/useToast';

function ParkSheet({onClose}: {onClose: () => void}) {
  const dispatch = useAppDispatch();
  const shopSync = useShopSync();
  const showToast = useToast();
  const defaultLabel = useAppSelector(state => getDefaultLabel(state.basket));
  const [label, setLabel] = useState('');

  function submitLabel() {
    dispatch(parkBasket(shopSync, label));
    showToast('Basket parked');
    onClose();
  }

  return (
    <Sheet
      title="Park this basket"
      subtitle="Any till can pick it up again."
      onClose={onClose}
      footer={<Button icon="pause" label="Park basket" onPress={submitLabel} />}>
      <TextField
        autoFocus
        label="Label (optional)"
        hint="A name, or something to know the customer by."
        placeholder={defaultLabel}
        maxLength={LIMITS.nameLength}
        returnKeyType="done"
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={submitLabel}
      />
    </Sheet>
  );
}

export function ParkButton({isDisabled}: {isDisabled: boolean}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        size="large"
        icon="pause"
        label="Park"
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ParkSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
