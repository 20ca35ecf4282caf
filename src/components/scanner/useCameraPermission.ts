import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import type {CameraPermission} from '../../platform/Camera';

/** Requests the camera, and checks again when the user returns from Settings. Undefined until answered. */
export function useCameraPermission(): CameraPermission | undefined {
  const {camera} = useServices();
  const [permission, setPermission] = useState<CameraPermission>();
  useEffect(() => {
    const markUnavailable = () => setPermission('unavailable');
    camera.requestPermission().then(setPermission, markUnavailable);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') camera.checkPermission().then(setPermission, markUnavailable);
    });
    return () => subscription.remove();
  }, [camera]);
  return permission;
}
