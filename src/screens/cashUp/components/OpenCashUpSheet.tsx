import {useRef} from 'react';
import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {FormTextField} from '../../../components/form/FormFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {useAppForm} from '../../../hooks/useAppForm';
import {useClientId} from '../../../hooks/useClientId';
import {useAppSelector} from '../../../hooks/useStore';
import {useToast} from '../../../hooks/useToast';
import {useOpenCashUpMutation, type CashUp} from '../../../services/api';
import {createTextSchema} from '../../../utils/fieldSchemas';
import {CashField} from './CashField';

const formSchema = z.object({
  tillName: createTextSchema(LIMITS.shortTextLength, 'Give this till a name.'),
  openingFloat: z.number('Enter the cash that is in the drawer now.'),
});

interface OpenCashUpSheetProps {
  /** This till's last cash-up, which supplies the defaults. */
  previous: CashUp | undefined;
  defaultTillName: string;
  onOpened: (cashUpId: string) => void;
  onClose: () => void;
}

export function OpenCashUpSheet({previous, defaultTillName, onOpened, onClose}: OpenCashUpSheetProps) {
  const clientId = useClientId();
  const showToast = useToast();
  const tillId = useAppSelector(state => state.preferences.tillId);
  const [openCashUp] = useOpenCashUpMutation();
  /** Kept for a retry, which the server refuses if its body differs. */
  const openedAtRef = useRef<string>(undefined);
  const {control, ...formStatus} = useAppForm({
    schema: formSchema,
    defaultValues: {tillName: previous?.tillName ?? defaultTillName, openingFloat: previous?.openingFloat},
    async onSubmit(values) {
      openedAtRef.current ??= new Date().toISOString();
      const openCashUpBody = {...values, clientId, tillId, openedAt: openedAtRef.current};
      onOpened((await openCashUp({openCashUpBody}).unwrap()).id);
      showToast('Float recorded');
      onClose();
    },
  });
  return (
    <FormSheet
      title="Open a float"
      subtitle="Cash taken from now on is added to it."
      onClose={onClose}
      form={formStatus}
      submitLabel="Save float">
      <FormTextField control={control} name="tillName" label="Name of this till" />
      <CashField control={control} name="openingFloat" label="Cash in the drawer" isCountable />
    </FormSheet>
  );
}
