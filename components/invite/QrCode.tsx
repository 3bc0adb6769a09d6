import { create } from 'qrcode';
import { useMemo, type Ref } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colorsByScheme } from '@/styles/theme';

/** The blank border that scanners need, in modules. */
const QUIET_ZONE = 3;

/** Returns an SVG path with one unit square per dark module, and the side of the whole picture. */
function createPath(text: string) {
  const { data, size } = create(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark
      ? `M${QUIET_ZONE + (index % size)} ${QUIET_ZONE + Math.floor(index / size)}h1v1h-1z`
      : '',
  );
  return { path: squares.join(''), side: size + 2 * QUIET_ZONE };
}

type QrCodeProps = { ref: Ref<Svg>; text: string; size: number };

/** Scanners expect dark on light, so the code does not follow the colour scheme. */
export function QrCode({ ref, text, size }: QrCodeProps) {
  const { path, side } = useMemo(() => createPath(text), [text]);

  return (
    <Svg ref={ref} width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
      <Rect width={side} height={side} fill={colorsByScheme.light.surface} />
      <Path d={path} fill={colorsByScheme.light.foreground} />
    </Svg>
  );
}
