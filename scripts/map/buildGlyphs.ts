// Writes one file of signed-distance-field glyphs for each font. A file holds every bundled code
// point and answers every range that MapLibre requests.
import fs from 'node:fs';
import { createRequire } from 'node:module';

import { openSync, type Font, type Path } from 'fontkit';
import { PbfWriter } from 'pbf';

const require = createRequire(import.meta.url);

const FONT_PATHS = {
  'Inter-Medium': '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  'Inter-SemiBold': '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};
// Latin, Greek and Cyrillic; Latin Extended Additional; punctuation; the numero sign.
const CODE_POINT_RANGES = [
  [0x20, 0x52f],
  [0x1e00, 0x1eff],
  [0x2010, 0x2027],
  [0x2116, 0x2116],
];

// MapLibre's glyph metrics, in pixels.
const FONT_SIZE = 24;
const ASCENDER = 26;
const BITMAP_PADDING = 3;
const FIELD_RADIUS = 8;
const FIELD_CUTOFF = 0.25;
const SEGMENTS_PER_CURVE = 8;

// Field numbers in MapLibre's glyphs.proto.
const ROOT_FIELDS = { fontStack: 1 };
const FONT_STACK_FIELDS = { name: 1, range: 2, glyph: 3 };
const GLYPH_FIELDS = { id: 1, bitmap: 2, width: 3, height: 4, left: 5, top: 6, advance: 7 };

type Point = number[];
type Segment = number[];
type GlyphBox = { left: number; top: number; width: number; height: number };

function sampleQuadraticCurve(start: Point, control: Point, end: Point): Point[] {
  return Array.from({ length: SEGMENTS_PER_CURVE }, (_, index) => {
    const t = (index + 1) / SEGMENTS_PER_CURVE;
    return [0, 1].map(
      (axis) => (1 - t) ** 2 * start[axis] + 2 * t * (1 - t) * control[axis] + t ** 2 * end[axis],
    );
  });
}

/** Converts path commands to line segments, each `[x0, y0, x1, y1]`. */
function flattenPath({ commands }: Path): Segment[] {
  const contours: Point[][] = [];
  for (const { command, args } of commands) {
    const contour = contours[contours.length - 1];
    if (command === 'moveTo') contours.push([args]);
    else if (command === 'lineTo') contour.push(args);
    else if (command === 'closePath') contour.push(contour[0]);
    else if (command === 'quadraticCurveTo') {
      contour.push(
        ...sampleQuadraticCurve(contour[contour.length - 1], args.slice(0, 2), args.slice(2)),
      );
    } else throw new Error(`Unsupported path command "${command}".`);
  }
  return contours.flatMap((points) =>
    points.slice(1).map((point, index) => [...points[index], ...point]),
  );
}

/** Returns the distance from (x, y) to the outline, negative inside it. */
function getSignedDistance(segments: Segment[], x: number, y: number): number {
  let distance = Infinity;
  let windingNumber = 0;
  for (const [x0, y0, x1, y1] of segments) {
    const dx = x1 - x0;
    const dy = y1 - y0;
    const projection = ((x - x0) * dx + (y - y0) * dy) / (dx * dx + dy * dy || 1);
    const t = Math.max(0, Math.min(1, projection));
    distance = Math.min(distance, Math.hypot(x0 + t * dx - x, y0 + t * dy - y));

    const spansRow = y0 <= y !== y1 <= y;
    if (spansRow && x < x0 + ((y - y0) / dy) * dx) windingNumber += Math.sign(dy);
  }
  return windingNumber === 0 ? distance : -distance;
}

function measurePath({ bbox, commands }: Path): GlyphBox {
  if (commands.length === 0) return { left: 0, top: 0, width: 0, height: 0 };
  const left = Math.floor(bbox.minX);
  const top = Math.ceil(bbox.maxY);
  return { left, top, width: Math.ceil(bbox.maxX) - left, height: top - Math.floor(bbox.minY) };
}

function renderDistanceField(path: Path, { left, top, width, height }: GlyphBox) {
  const segments = flattenPath(path);
  const columnCount = width + 2 * BITMAP_PADDING;
  const rowCount = height + 2 * BITMAP_PADDING;
  const bitmap = Uint8ClampedArray.from({ length: columnCount * rowCount }, (_, index) => {
    const x = left - BITMAP_PADDING + (index % columnCount) + 0.5;
    const y = top + BITMAP_PADDING - Math.floor(index / columnCount) - 0.5;
    return 255 * (1 - FIELD_CUTOFF - getSignedDistance(segments, x, y) / FIELD_RADIUS);
  });
  return new Uint8Array(bitmap.buffer);
}

function writeGlyph({ font, codePoint }: { font: Font; codePoint: number }, pbf: PbfWriter) {
  const glyph = font.glyphForCodePoint(codePoint);
  const scale = FONT_SIZE / font.unitsPerEm;
  const path = glyph.path.scale(scale);
  const box = measurePath(path);

  pbf.writeVarintField(GLYPH_FIELDS.id, codePoint);
  if (box.width > 0) pbf.writeBytesField(GLYPH_FIELDS.bitmap, renderDistanceField(path, box));
  pbf.writeVarintField(GLYPH_FIELDS.width, box.width);
  pbf.writeVarintField(GLYPH_FIELDS.height, box.height);
  pbf.writeSVarintField(GLYPH_FIELDS.left, box.left);
  pbf.writeSVarintField(GLYPH_FIELDS.top, box.top - ASCENDER);
  pbf.writeVarintField(GLYPH_FIELDS.advance, Math.round(glyph.advanceWidth * scale));
}

function writeFontStack({ name, font }: { name: string; font: Font }, pbf: PbfWriter) {
  pbf.writeStringField(FONT_STACK_FIELDS.name, name);
  pbf.writeStringField(FONT_STACK_FIELDS.range, '0-65535');
  for (const codePoint of font.characterSet) {
    if (CODE_POINT_RANGES.some(([first, last]) => codePoint >= first && codePoint <= last)) {
      pbf.writeMessage(FONT_STACK_FIELDS.glyph, writeGlyph, { font, codePoint });
    }
  }
}

for (const [name, fontPath] of Object.entries(FONT_PATHS)) {
  const pbf = new PbfWriter();
  const font = openSync(require.resolve(fontPath));
  if ('fonts' in font) throw new Error(`${fontPath} is a font collection, expected one font.`);
  pbf.writeMessage(ROOT_FIELDS.fontStack, writeFontStack, { name, font });

  const outputUrl = new URL(`../../assets/map/${name}.pbf`, import.meta.url);
  const bytes = pbf.finish();
  fs.writeFileSync(outputUrl, bytes);
  console.log(`${outputUrl.pathname}: ${bytes.length} bytes`);
}
