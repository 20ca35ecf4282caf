import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';

export function UnconfirmedPayment({onConfirm, onSetAside}: {onConfirm: () => void; onSetAside: () => void}) {
  return (
    <EmptyState
      icon="timer-sand"
      tone="warning"
      title="The last payment isn’t confirmed"
      message="It may have gone through. Check it before taking another, so that the customer doesn’t pay twice.">
      <Button icon="refresh" label="Check again" onPress={onConfirm} />
      <Button variant="secondary" label="Set the sale aside" onPress={onSetAside} />
    </EmptyState>
  );
}
