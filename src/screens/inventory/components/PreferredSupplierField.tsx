import {useWatch, type UseFormReturn} from 'react-hook-form';
import {View} from 'react-native';
import {formatDecimal, formatMoney, parseMoney} from '#domain/money';
import {applyDiscount} from '#domain/pricing';
import {Button} from '../../../components/Button';
import {FormSelectField} from '../../../components/form/FormFields';
import {useShop} from '../../../hooks/useSession';
import {useSuppliers} from '../../../hooks/useSuppliers';
import type {TitleFormInput, TitleFormOutput} from '../titleForm';

interface PreferredSupplierFieldProps {
  form: UseFormReturn<TitleFormInput, unknown, TitleFormOutput>;
  isCostLocked: boolean;
}

/** Chooses the title's supplier, and offers the cost that their usual discount gives. */
export function PreferredSupplierField({form: {control, setValue}, isCostLocked}: PreferredSupplierFieldProps) {
  const {currency} = useShop();
  const {listOptions, findSupplier} = useSuppliers();
  const [supplierId, priceText, costText] = useWatch({control, name: ['supplierId', 'priceMinor', 'costMinor']});
  const discountPct = findSupplier(supplierId)?.discountPct;
  const price = parseMoney(priceText, currency);
  const proposedCost = discountPct && price ? applyDiscount(price, discountPct) : null;
  return (
    <View className="gap-2">
      <FormSelectField
        control={control}
        name="supplierId"
        label="Preferred supplier"
        options={[{value: '', label: 'None'}, ...listOptions(supplierId)]}
      />
      {!isCostLocked && proposedCost !== null && proposedCost !== parseMoney(costText, currency) && (
        <Button
          variant="tinted"
          label={`Use ${formatMoney(proposedCost, currency)} as the cost (${discountPct}% off)`}
          onPress={() =>
            setValue('costMinor', formatDecimal(proposedCost, currency), {shouldDirty: true, shouldValidate: true})
          }
        />
      )}
    </View>
  );
}
