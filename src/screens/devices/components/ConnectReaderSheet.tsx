import {useState} from 'react';
import {SwitchField} from '../../../components/form/SwitchField';
import {connectTerminal} from '../../../features/devices/deviceThunks';
import {usePermission, useShop} from '../../../hooks/useSession';
import {useAppDispatch} from '../../../hooks/useStore';
import {parseApiError} from '../../../services/api/apiError';
import type {Connection} from '../addressForm';
import {ConnectDeviceSheet} from './ConnectDeviceSheet';

const ZVT_PORT = 20_007;

export function ConnectReaderSheet({onClose}: {onClose: () => void}) {
  const dispatch = useAppDispatch();
  const {currency} = useShop();
  const canMove = usePermission('shop:write');
  const [isInUse, setIsInUse] = useState(false);
  const [isMove, setIsMove] = useState(false);

  async function connectReader(connection: Connection) {
    try {
      await dispatch(connectTerminal({...connection, currency}, isMove));
    } catch (error) {
      if (parseApiError(error)?.code === 'TERMINAL_IN_USE') setIsInUse(true);
      throw error;
    }
  }

  return (
    <ConnectDeviceSheet
      title="Connect a card reader"
      subtitle="A reader with ZVT switched on"
      defaultPort={ZVT_PORT}
      hasPassword
      onConnect={connectReader}
      onClose={onClose}>
      {isInUse && canMove && (
        <SwitchField
          label="Move it to this till"
          hint="The other till goes back to a standalone card machine."
          value={isMove}
          onChange={setIsMove}
        />
      )}
    </ConnectDeviceSheet>
  );
}
