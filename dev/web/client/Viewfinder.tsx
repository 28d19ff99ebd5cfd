import type { CameraRecorder, LensType } from '@portside/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import type { ViewfinderProps } from '../../../apps/mobile/src/views';
import { drawLensView } from '../../fakes/camera/scene';

const PIXEL_HEIGHT = 1200;

/** Null while the camera is off. */
const useActiveLensType = create<LensType | null>(() => null);

/** Returns a camera whose active lens the viewfinder shows. */
export function connectViewfinder(camera: CameraRecorder): CameraRecorder {
  return {
    ...camera,
    async start(configuration, listener) {
      await camera.start(configuration, listener);
      useActiveLensType.setState(configuration.lensType, true);
    },
    async stop() {
      await camera.stop();
      useActiveLensType.setState(null, true);
    },
  };
}

export function Viewfinder({ style }: ViewfinderProps) {
  const lensType = useActiveLensType();
  const svg = useMemo(() => lensType && drawLensView(lensType, PIXEL_HEIGHT), [lensType]);
  return (
    <View style={style}>
      {svg && (
        <img
          alt=""
          src={`data:image/svg+xml,${encodeURIComponent(svg)}`}
          style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
        />
      )}
    </View>
  );
}
