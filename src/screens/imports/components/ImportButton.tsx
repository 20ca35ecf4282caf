import {useNavigation} from '@react-navigation/native';
import type {ImportKind} from '#domain/imports';
import {Button} from '../../../components/Button';
import {usePermission} from '../../../hooks/useSession';

/** Opens an import. It is absent for staff who may not import. */
export function ImportButton({kind, label}: {kind: ImportKind; label: string}) {
  const navigation = useNavigation();
  if (!usePermission('data:import')) return null;
  return (
    <Button
      label={label}
      variant="secondary"
      icon="tray-arrow-down"
      onPress={() => navigation.navigate('Import', {kind})}
    />
  );
}
