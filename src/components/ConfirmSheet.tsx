import {View} from 'react-native';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {Banner} from './Banner';
import {Button} from './Button';
import {HardwareScanner} from './scanner/HardwareScanner';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when it succeeds, and shows the error when it throws. */
  onConfirm: () => unknown;
  onClose: () => void;
  /** Receives hardware scans while the sheet is open. By default they are discarded. */
  onScan?: (code: string) => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
  onScan,
}: ConfirmSheetProps) {
  const {runAction, isRunning, errorMessage} = useAsyncAction(
    async () => {
      await onConfirm();
      onClose();
    },
    {errorDisplay: 'inline'},
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <View className="flex-row gap-3">
          <Button variant="secondary" className="flex-1" label={cancelLabel} onPress={onClose} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            className="flex-1"
            label={confirmLabel}
            isLoading={isRunning}
            onPress={runAction}
          />
        </View>
      }>
      <Text color="textSecondary">{message}</Text>
      <Banner message={errorMessage} />
      <HardwareScanner onScan={onScan} />
    </Sheet>
  );
}
