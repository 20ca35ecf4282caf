import {hasPermission, type Permission} from '#domain/permissions';
import type {Shop, Staff} from '../services/api';
import {useAppSelector} from './useStore';

export function useShop(): Shop {
  const shop = useAppSelector(state => state.session.shop);
  if (!shop) throw new Error('useShop requires a signed-in shop');
  return shop;
}

export function useStaff(): Staff {
  const staff = useAppSelector(state => state.session.staff);
  if (!staff) throw new Error('useStaff requires a signed-in staff member');
  return staff;
}

/** Returns a predicate for what the current person may do. */
export function usePermissionCheck(): (permission: Permission) => boolean {
  const {role} = useStaff();
  return permission => hasPermission(role, permission);
}

export function usePermission(permission: Permission): boolean {
  return usePermissionCheck()(permission);
}
