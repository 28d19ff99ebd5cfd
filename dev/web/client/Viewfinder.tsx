import type { CameraRecorder, LensType } from '@portside/core';
import { useCallback } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import type { ViewfinderProps } from '../../../apps/mobile/src/views';
import { drawLensView } from '../../fakes/camera/scene';

const PIXEL_HEIGHT = 960;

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

/** Draws once. As an `img`, the scene's SVG filters would run again at every repaint. */
async function drawOnCanvas(canvas: HTMLCanvasElement, lensType: LensType): Promise<void> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(drawLensView(lensType, PIXEL_HEIGHT))}`;
  await image.decode();
  Object.assign(canvas, { width: image.width, height: image.height });
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(image, 0, 0);
}

export function Viewfinder({ style }: ViewfinderProps) {
  const lensType = useActiveLensType();
  const drawScene = useCallback(
    (canvas: HTMLCanvasElement | null) => {
      if (canvas && lensType) void drawOnCanvas(canvas, lensType);
    },
    [lensType],
  );
  return (
    <View style={style}>
      {lensType && (
        <canvas
          ref={drawScene}
          style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
        />
      )}
    </View>
  );
}
