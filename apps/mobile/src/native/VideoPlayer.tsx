import Video from 'react-native-video';
import type { VideoPlayerProps } from '../views';
import { logError } from './log-error';

export function VideoPlayer({ uri, isPaused, onError, style }: VideoPlayerProps) {
  return (
    <Video
      source={{ uri }}
      paused={isPaused}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={({ error }) => {
        logError(error);
        onError();
      }}
      style={style}
    />
  );
}
