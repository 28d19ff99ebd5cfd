import { useEffect } from 'react';
import { callback } from 'react-native-nitro-modules';
import {
  NativePreviewView,
  VisionCamera,
  type CameraPreviewOutput,
  type PreviewView,
} from 'react-native-vision-camera';
import type { ViewfinderProps, Views } from '../../views';
import type { Preview } from './recorder';

/** The component, and the recorder's handle on it. They share one preview output. */
export function createViewfinder(): { Viewfinder: Views['Viewfinder']; preview: Preview } {
  let output: CameraPreviewOutput | null = null;
  let view: PreviewView | null = null;
  const getOutput = () => (output ??= VisionCamera.createPreviewOutput());
  const setView = (nextView: PreviewView | null) => {
    view = nextView;
  };
  const hybridRef = callback(setView);

  function Viewfinder({ style }: ViewfinderProps) {
    useEffect(() => () => setView(null), []);
    return (
      <NativePreviewView
        style={style}
        resizeMode="cover"
        previewOutput={getOutput()}
        hybridRef={hybridRef}
      />
    );
  }

  return { Viewfinder, preview: { getOutput, getView: () => view } };
}
