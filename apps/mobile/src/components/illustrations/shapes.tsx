import { deviceColors, scenePalettes, type SceneName, type Tone } from '@portside/theme';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';

// Coordinates in this directory are units of the canvas's 320 by 260 view box.

interface Placement {
  x: number;
  y: number;
  scale?: number;
  rotation?: number;
}

/** Draws its children around the origin, which it moves to `x` and `y`. */
function Placed({ x, y, scale = 1, rotation = 0, children }: PropsWithChildren<Placement>) {
  return <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}>{children}</G>;
}

/** A decorative picture on a tinted disc, scaled to fit its parent. */
export function Canvas({ tone, children }: PropsWithChildren<{ tone: Tone }>) {
  const { background, graphic } = useTheme().tones[tone];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 320 260">
        <Circle cx={160} cy={130} r={128} fill={background} opacity={0.45} />
        <Circle cx={160} cy={130} r={102} fill={background} />
        <G fill={graphic} opacity={0.4}>
          <Path d="M288 44q1 9 10 10q-9 1-10 10q-1-9-10-10q9-1 10-10z" />
          <Path d="M24 196q1 6 7 7q-6 1-7 7q-1-6-7-7q6-1 7-7z" />
          <Circle cx={30} cy={58} r={3} />
          <Circle cx={296} cy={214} r={3} />
        </G>
        {children}
      </Svg>
    </View>
  );
}

type SceneProps = Placement & { name: SceneName };

/** A landscape, 40 units square. */
export function Scene({ name, ...placement }: SceneProps) {
  const { sky, sun, farHill, nearHill } = scenePalettes[name];
  return (
    <Placed {...placement}>
      <Rect x={-20} y={-20} width={40} height={40} rx={5} fill={sky} />
      <Circle cx={9} cy={-9} r={4.5} fill={sun} />
      <Path d="M-20 7L-9-5q2-2 4 0L5 6l4-4q2-2 4 0l7 7v6q0 5-5 5h-30q-5 0-5-5z" fill={farHill} />
      <Path d="M-20 13q10-7 21-2t19-1v5q0 5-5 5h-30q-5 0-5-5z" fill={nearHill} />
    </Placed>
  );
}

/** A landscape with a white border. */
export function Print({ name, ...placement }: SceneProps) {
  return (
    <Placed {...placement}>
      <Rect
        x={-22}
        y={-20.5}
        width={44}
        height={44}
        rx={7}
        fill={deviceColors.body}
        opacity={0.12}
      />
      <Rect x={-22} y={-22} width={44} height={44} rx={7} fill={deviceColors.highlight} />
      <Scene name={name} x={0} y={0} />
    </Placed>
  );
}

const PHONE_SCENES: SceneName[] = ['day', 'sunset', 'meadow', 'dusk', 'sunset', 'day'];

/** 88 by 168 units, with a photo grid on its screen. */
export function Phone(placement: Placement) {
  const { colors } = useTheme();
  return (
    <Placed {...placement}>
      <Rect
        x={-44}
        y={-84}
        width={88}
        height={168}
        rx={19}
        fill={deviceColors.body}
        stroke={deviceColors.edge}
        strokeWidth={1.5}
      />
      <Rect x={-39.5} y={-79.5} width={79} height={159} rx={15} fill={colors.surface} />
      <Rect x={-12} y={-74} width={24} height={7} rx={3.5} fill={deviceColors.body} />
      <Rect x={-33} y={-57} width={30} height={5} rx={2.5} fill={colors.track} />
      {PHONE_SCENES.map((name, index) => (
        <Scene
          key={index}
          name={name}
          x={index % 2 ? 17.5 : -17.5}
          y={-29 + 35 * Math.floor(index / 2)}
          scale={0.8}
        />
      ))}
      <Rect x={-13} y={72} width={26} height={2.5} rx={1.25} fill={deviceColors.metal} />
    </Placed>
  );
}

const BADGE_GLYPHS = {
  check: 'M-7 0l5 5l9-10',
  partial: 'M-7 0h14',
  lock: 'M-6.5-1.5h13v9h-13zM-4-2v-2.5a4 4 0 0 1 8 0v2.5',
};

export type BadgeGlyph = keyof typeof BADGE_GLYPHS;

export function Badge({
  tone,
  glyph,
  ...placement
}: Placement & { tone: Tone; glyph: BadgeGlyph }) {
  const { colors, tones } = useTheme();
  return (
    <Placed {...placement}>
      <Circle r={18} fill={tones[tone].graphic} stroke={colors.surface} strokeWidth={3.5} />
      <Path
        d={BADGE_GLYPHS[glyph]}
        fill="none"
        stroke={colors.onFill}
        strokeWidth={2.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Placed>
  );
}
