import type { Tone } from '@portside/theme';
import { Badge, Canvas, Print, type BadgeGlyph } from './shapes';

export interface PhotosIllustrationProps {
  tone: Tone;
  badge?: BadgeGlyph;
}

/** A fan of photos. */
export function PhotosIllustration({ tone, badge }: PhotosIllustrationProps) {
  return (
    <Canvas tone={tone}>
      <Print name="dusk" x={88} y={138} scale={2.1} rotation={-16} />
      <Print name="meadow" x={232} y={138} scale={2.1} rotation={16} />
      <Print name="sunset" x={160} y={122} scale={2.8} />
      {badge && <Badge tone={tone} glyph={badge} x={160} y={188} scale={1.35} />}
    </Canvas>
  );
}
