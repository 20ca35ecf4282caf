import {useErrorMessage} from '../hooks/useErrorMessage';
import {parseApiError} from '../services/api/apiError';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

export function ErrorState({error, onRetry}: {error: unknown; onRetry: () => unknown}) {
  const message = useErrorMessage()(error);
  const code = parseApiError(error)?.code;
  if (code === 'NOT_PERMITTED')
    return <EmptyState icon="lock-outline" tone="neutral" title="Ask a manager" message={message} />;
  const isOffline = code === 'SERVER_UNREACHABLE';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={isOffline ? 'No connection' : 'That didn’t load'}
      message={message}>
      <Button variant="secondary" icon="refresh" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
