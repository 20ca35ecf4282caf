import {View} from 'react-native';
import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {FormTextField} from '../../../components/form/FormFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {StatTile} from '../../../components/StatTile';
import {useAppForm} from '../../../hooks/useAppForm';
import {useFormatters} from '../../../hooks/useFormatters';
import {useToast} from '../../../hooks/useToast';
import {useCloseCashUpMutation, type CashUp} from '../../../services/api';
import {TONES} from '../../../theme/tones';
import {createTextSchema} from '../../../utils/fieldSchemas';
import {getVarianceBadge} from '../getVarianceBadge';
import {CashField} from './CashField';
import {UnsyncedSalesWarning} from './UnsyncedSalesWarning';

const formSchema = z.object({
  countedCash: z.number('Count the drawer, including the float.'),
  note: createTextSchema(LIMITS.noteLength),
});

export function CloseCashUpSheet({cashUp, onClose}: {cashUp: CashUp; onClose: () => void}) {
  const showToast = useToast();
  const {formatMoney} = useFormatters();
  const [closeCashUp] = useCloseCashUpMutation();
  const {form, control, ...formStatus} = useAppForm({
    schema: formSchema,
    defaultValues: {countedCash: undefined, note: ''},
    async onSubmit(closeCashUpBody) {
      await closeCashUp({id: cashUp.id, closeCashUpBody}).unwrap();
      showToast('Cash-up closed');
      onClose();
    },
  });
  const countedCash: number | undefined = form.watch('countedCash');
  const variance = countedCash === undefined ? null : getVarianceBadge(countedCash - cashUp.expectedCash, formatMoney);
  return (
    <FormSheet
      title="Count and close"
      subtitle="The count can’t be changed afterwards."
      onClose={onClose}
      form={formStatus}
      submitLabel="Close cash-up">
      <UnsyncedSalesWarning tillId={cashUp.tillId} />
      <CashField control={control} name="countedCash" label="Cash counted" isCountable />
      {variance && (
        <View className="flex-row gap-2">
          <StatTile label="Expected" value={formatMoney(cashUp.expectedCash)} />
          <StatTile label="Difference" value={variance.label} color={TONES[variance.tone].color} />
        </View>
      )}
      <FormTextField control={control} name="note" label="Note (optional)" />
    </FormSheet>
  );
}
