import { deviceColors } from '@portside/theme';
import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';
import { Badge, Canvas, Phone, Print } from './shapes';

/** A phone and a drive: joined by a cable, or with the plug just short of the phone. */
export function DriveIllustration({ isConnected }: { isConnected: boolean }) {
  const { colors } = useTheme();
  const { body, edge, metal, highlight, light } = deviceColors;
  return (
    <Canvas tone="blue">
      <Path d="M98 222v4q0 20 20 20h86q20 0 20-20v-12" fill="none" stroke={edge} strokeWidth={4} />
      {!isConnected && <Rect x={93} y={203} width={10} height={10} rx={2} fill={metal} />}
      <Rect x={90} y={isConnected ? 203 : 210} width={16} height={20} rx={4} fill={edge} />
      <Rect x={216} y={203} width={16} height={20} rx={4} fill={edge} />
      <Phone x={98} y={isConnected ? 122 : 106} />
      <Rect x={186} y={110} width={76} height={98} rx={16} fill={colors.primary} />
      <Path d="M186 126q0-16 16-16h44q8 0 12 5l-72 66z" fill={highlight} opacity={0.12} />
      <Path d="M186 182h76v10q0 16-16 16h-44q-16 0-16-16z" fill={body} opacity={0.35} />
      <Path
        d="M208 140h32M208 150h32M208 160h18"
        stroke={highlight}
        strokeWidth={3.5}
        strokeLinecap="round"
        opacity={0.75}
      />
      <Circle cx={246} cy={194} r={3.5} fill={isConnected ? light : metal} />
      {isConnected && (
        <>
          <Print name="meadow" x={166} y={50} scale={0.78} rotation={-12} />
          <Print name="sunset" x={212} y={70} scale={1} rotation={12} />
          <Badge tone="green" glyph="check" x={260} y={114} />
        </>
      )}
    </Canvas>
  );
}
