import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useEngine, useServices } from '../../stores/contexts';
import { usePermission, type Permission } from '../../stores/use-permission';

function usePermissionRequest({ status, request }: Permission, isNeeded: boolean): void {
  const { logError } = useServices();
  useEffect(() => {
    if (isNeeded && status === 'undetermined') request().catch(logError);
  }, [isNeeded, status, request, logError]);
}

/** Asks for each permission when it is first needed, and runs the camera while the tab is showing. */
export function useCaptureSession(): { camera: Permission; microphone: Permission } {
  const { capture, drives } = useEngine();
  const isFocused = useIsFocused();
  const hasDrive = useStore(drives.store, (state) => state.connection !== null);
  const camera = usePermission('camera');
  const microphone = usePermission('microphone');
  const isActive = isFocused && camera.status === 'granted';
  const hasAudio = microphone.status === 'granted';

  usePermissionRequest(camera, isFocused && hasDrive);
  usePermissionRequest(microphone, isActive && hasDrive);

  useEffect(() => {
    if (isActive) capture.activate({ hasAudio });
  }, [capture, isActive, hasAudio]);

  useEffect(() => (isActive ? () => capture.deactivate() : undefined), [capture, isActive]);

  return { camera, microphone };
}
