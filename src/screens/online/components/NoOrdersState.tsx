import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {useShop} from '../../../hooks/useSession';

export function NoOrdersState({onOpenSettings}: {onOpenSettings?: () => void}) {
  const {webPublished} = useShop();
  return (
    <EmptyState
      icon="web"
      title="No online orders yet"
      message={
        webPublished
          ? 'Orders and reservations from your website appear here as they arrive.'
          : 'Once your website is published, its orders appear here.'
      }>
      {onOpenSettings && (
        <Button label={webPublished ? 'Share your website' : 'Set up your website'} onPress={onOpenSettings} />
      )}
    </EmptyState>
  );
}
