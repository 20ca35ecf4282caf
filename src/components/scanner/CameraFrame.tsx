import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {ThemeScope} from '../../theme/ThemeScope';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {useCameraPermission} from './useCameraPermission';

interface CameraFrameProps {
  /** Ends the sentence "Allow Deckle to use the camera in Settings". */
  purpose: string;
  /** What staff can do without the camera. */
  alternative: string;
  children: ReactNode;
}

/** Requests the camera, then shows `children` or why it cannot. */
export function CameraFrame({purpose, alternative, children}: CameraFrameProps) {
  const {openSystemSettings} = useServices();
  const permission = useCameraPermission();

  if (permission === 'denied' || permission === 'unavailable') {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        {permission === 'denied' ? (
          <EmptyState
            icon="camera-off-outline"
            title="The camera is switched off"
            message={`Allow Deckle to use the camera in Settings ${purpose}. ${alternative}`}>
            <Button label="Open Settings" onPress={openSystemSettings} />
          </EmptyState>
        ) : (
          <EmptyState icon="camera-off-outline" title="No camera found" message={alternative} />
        )}
      </ScrollView>
    );
  }
  return (
    <ThemeScope scheme="dark" className="flex-1 overflow-hidden rounded-card bg-navigationBackground">
      {permission === 'granted' && children}
    </ThemeScope>
  );
}
