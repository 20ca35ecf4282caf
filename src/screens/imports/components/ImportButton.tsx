import {useNavigation} from '@react-navigation/native';
import type {ImportKind} from '#domain/imports';
import {Button, type ButtonProps} from '../../../components/Button';
import {usePermission} from '../../../hooks/useSession';

/** Opens an import. It is absent for staff who may not import. */
export function ImportButton({kind, ...props}: {kind: ImportKind} & Pick<ButtonProps, 'label' | 'isIconOnly'>) {
  const navigation = useNavigation();
  if (!usePermission('data:import')) return null;
  return (
    <Button
      {...props}
      variant="secondary"
      icon="tray-arrow-down"
      onPress={() => navigation.navigate('Import', {kind})}
    />
  );
}
