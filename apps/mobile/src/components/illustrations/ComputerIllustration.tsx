import { deviceColors, type SceneName } from '@portside/theme';
import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';
import { Badge, Canvas, Phone, Scene } from './shapes';

const SCREEN_SCENES: SceneName[] = ['sunset', 'day', 'dusk', 'day', 'meadow', 'sunset'];

/** A phone that sends photos to a laptop over Wi-Fi. */
export function ComputerIllustration() {
  const { colors, tones } = useTheme();
  const { body, edge, metal } = deviceColors;
  return (
    <Canvas tone="purple">
      <Rect
        x={104}
        y={72}
        width={176}
        height={122}
        rx={11}
        fill={body}
        stroke={edge}
        strokeWidth={1.5}
      />
      <Rect x={110} y={78} width={164} height={108} rx={6} fill={colors.surface} />
      {SCREEN_SCENES.map((name, index) => (
        <Scene key={index} name={name} x={148 + 44 * (index % 3)} y={index < 3 ? 105 : 149} />
      ))}
      <Rect x={128} y={175} width={128} height={4} rx={2} fill={colors.track} />
      <Rect x={128} y={175} width={92} height={4} rx={2} fill={tones.purple.graphic} />
      <Path d="M88 192h208v3q0 10-12 10H100q-12 0-12-10z" fill={metal} />
      <Path d="M174 192h36q0 5-6 5h-24q-6 0-6-5z" fill={edge} opacity={0.5} />
      <Phone x={68} y={164} scale={0.72} />
      <Path
        d="M58 80q10-9 20 0M50 70q18-16 36 0M42 60q26-23 52 0"
        fill="none"
        stroke={tones.purple.graphic}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Circle cx={68} cy={89} r={3.5} fill={tones.purple.graphic} />
      <Badge tone="purple" glyph="lock" x={274} y={78} />
    </Canvas>
  );
}
