import { View } from 'react-native';
import type { ViewfinderProps } from '../../../apps/mobile/src/views';

export function Viewfinder({ style }: ViewfinderProps) {
  return <View style={style} />;
}
