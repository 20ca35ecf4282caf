import type {ReactNode} from 'react';
import {useWatch, type DefaultValues} from 'react-hook-form';
import type {z} from 'zod';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chip';
import {FormTextField} from '../../../components/form/FormFields';
import {createOptions} from '../../../components/form/SelectField';
import {Sheet} from '../../../components/Sheet';
import {useServices} from '../../../context/ServicesContext';
import {useAppForm} from '../../../hooks/useAppForm';
import type {DeviceAddress, PairedDevice} from '../../../platform/Transport';
import {connectionFormSchema, type Connection} from '../addressForm';
import {PairedDeviceList} from './PairedDeviceList';

const KIND_OPTIONS = createOptions<DeviceAddress['kind']>({tcp: 'Network', bluetooth: 'Bluetooth'});

interface ConnectDeviceSheetProps {
  title: string;
  subtitle: string;
  defaultPort: number;
  hasPassword?: boolean;
  /** The sheet closes when it succeeds, and shows the error when it throws. */
  onConnect: (connection: Connection) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function ConnectDeviceSheet(props: ConnectDeviceSheetProps) {
  const {title, subtitle, defaultPort, hasPassword, onConnect, onClose, children} = props;
  const {bluetooth} = useServices();
  const blankValues = {
    kind: 'tcp',
    host: '',
    port: String(defaultPort),
    address: '',
    name: '',
    password: '000000',
  } as const;
  const defaultValues: DefaultValues<z.input<typeof connectionFormSchema>> = blankValues;
  const {form, control, submitForm, isSubmitting, formError} = useAppForm({
    schema: connectionFormSchema,
    defaultValues,
    onSubmit: connection => onConnect(connection).then(onClose),
  });
  const [kind, selectedAddress] = useWatch({control, name: ['kind', 'address']});

  function selectDevice({address, name}: PairedDevice) {
    form.setValue('address', address);
    form.setValue('name', name);
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <>
          <Banner message={formError} />
          {children}
          <Button
            label="Connect"
            isLoading={isSubmitting}
            isDisabled={kind === 'bluetooth' && !selectedAddress}
            onPress={submitForm}
          />
        </>
      }>
      {bluetooth && <ChipGroup options={KIND_OPTIONS} value={kind} onChange={value => form.setValue('kind', value)} />}
      {bluetooth && kind === 'bluetooth' ? (
        <PairedDeviceList bluetooth={bluetooth} selectedAddress={selectedAddress} onSelect={selectDevice} />
      ) : (
        <>
          <FormTextField
            control={control}
            name="host"
            kind="url"
            label="Network address"
            hint="Shown in the device’s own network settings."
            placeholder="192.168.1.40"
          />
          <FormTextField control={control} name="port" kind="integer" label="Port" />
        </>
      )}
      {hasPassword && (
        <FormTextField
          control={control}
          name="password"
          kind="integer"
          maxLength={6}
          label="Till password"
          hint="From your card reader’s provider. Often 000000."
        />
      )}
    </Sheet>
  );
}
