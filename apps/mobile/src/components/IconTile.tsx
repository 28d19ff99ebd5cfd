import { sizes, type Tone } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useTheme } from './theme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof sizes.tile;
}

export function IconTile({ icon, tone = 'blue', size = 'medium' }: IconTileProps) {
  const backgroundColor = useTheme().tones[tone].background;
  const side = sizes.tile[size];
  const shape = { width: side, height: side, borderRadius: side * sizes.tileRadiusRatio };
  return (
    <View style={[styles.tile, shape, { backgroundColor }]}>
      <Icon icon={icon} color={tone} size={size === 'small' ? 'medium' : 'large'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
