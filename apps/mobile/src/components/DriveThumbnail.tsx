import type { ComponentProps } from 'react';
import { useDriveThumbnail, type ThumbnailSource } from '../stores/use-drive-thumbnail';
import { Thumbnail } from './Thumbnail';

interface DriveThumbnailProps extends Omit<ComponentProps<typeof Thumbnail>, 'uri'> {
  /** An image or a video on the connected drive. Null shows `fallbackIcon`. */
  file: ThumbnailSource | null;
}

export function DriveThumbnail({ file, ...thumbnailProps }: DriveThumbnailProps) {
  return <Thumbnail uri={useDriveThumbnail(file)?.uri ?? null} {...thumbnailProps} />;
}
