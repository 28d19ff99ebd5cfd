import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ViewfinderProps {
  style: StyleProp<ViewStyle>;
}

export interface VideoPlayerProps {
  uri: string;
  isPaused: boolean;
  onError: () => void;
  style: StyleProp<ViewStyle>;
}

/** The components that need a device. The entry point passes them to `App`. */
export interface Views {
  /** Shows what `Services.camera` sees. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Has its own playback controls. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
