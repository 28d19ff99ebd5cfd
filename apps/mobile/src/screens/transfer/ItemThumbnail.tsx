import FileIcon from 'lucide-react-native/icons/file';
import { Thumbnail } from '../../components/Thumbnail';
import { useServices } from '../../stores/contexts';

interface ItemThumbnailProps {
  /** Null for an item that is not in the photo library. */
  assetId: string | null;
  size?: number;
}

export function ItemThumbnail({ assetId, size }: ItemThumbnailProps) {
  const { photoLibrary } = useServices();
  if (assetId === null) return <Thumbnail uri={null} fallbackIcon={FileIcon} size={size} />;
  return <Thumbnail uri={photoLibrary.getThumbnailUri(assetId)} size={size} />;
}
