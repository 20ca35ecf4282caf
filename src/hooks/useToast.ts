import {useCallback} from 'react';
import {toastShown, type Toast} from '../features/toast/toastSlice';
import {useAppDispatch} from './useStore';

export function useToast() {
  const dispatch = useAppDispatch();
  return useCallback(
    (message: string, tone: Toast['tone'] = 'success') => void dispatch(toastShown({message, tone})),
    [dispatch],
  );
}
