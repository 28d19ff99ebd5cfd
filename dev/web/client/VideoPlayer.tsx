import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { VideoPlayerProps } from '../../../apps/mobile/src/views';

export function VideoPlayer({ uri, isPaused, onError, style }: VideoPlayerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = videoRef.current;
    if (isPaused) video?.pause();
    // A pause interrupts `play`, and an unplayable file is reported through `onError`.
    else video?.play().catch((error: unknown) => console.info('Playback did not start:', error));
  }, [isPaused, uri]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        className="video-player"
        src={uri}
        onError={onError}
        controls
        muted
        playsInline
      />
    </View>
  );
}
