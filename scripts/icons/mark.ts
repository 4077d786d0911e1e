/**
 * The app's mark: a glove that punches through a round timer's ring. The elapsed part of the ring
 * is solid and the remainder is dotted. Coordinates are centred on the ring; angles are in degrees,
 * clockwise from the top.
 */

/** Diameter of the circle that contains the whole mark. */
export const MARK_DIAMETER = 830;

const RING_RADIUS = 366;
const RING_WIDTH = 72;
const ELAPSED_START_DEGREES = 256;
const ELAPSED_END_DEGREES = 472;
const REMAINING_DOTS = [
  { degrees: 130, radius: 32 },
  { degrees: 146.5, radius: 27 },
  { degrees: 161.5, radius: 22 },
  { degrees: 175, radius: 17 },
];

// The glove is drawn upright, with its thumb on the left.
const GLOVE_TRANSFORM = 'rotate(36) translate(-8 50) scale(1.22)';
const FIST_PATH = `M-128 -84 C-140 -196 -84 -256 24 -256 C136 -256 194 -204 194 -104
  C194 -16 170 50 130 100 Q119 114 100 114 H-78 Q-96 114 -110 102
  C-160 60 -200 18 -200 -32 C-200 -74 -162 -96 -128 -84Z`;
const THUMB_SEAM_PATH = 'M-142 -97 C-92 -90 -66 -56 -62 -12 C-59 18 -48 38 -26 50';
const KNUCKLE_SEAM_PATH = 'M20 -198 C84 -198 122 -174 134 -122';
const CUFF_PATH =
  'M-82 134 H104 Q122 134 122 152 V232 Q122 264 90 264 H-68 Q-100 264 -100 232 V152 Q-100 134 -82 134Z';
const STRAP_SEAM_PATH = 'M-36 199 H58';

type MarkPaint = { glove: string; ring: string };

function computeRingPoint(degrees: number): { x: number; y: number } {
  const radians = (degrees * Math.PI) / 180;
  return { x: RING_RADIUS * Math.sin(radians), y: -RING_RADIUS * Math.cos(radians) };
}

function drawRing(paint: string): string {
  const start = computeRingPoint(ELAPSED_START_DEGREES);
  const end = computeRingPoint(ELAPSED_END_DEGREES);
  const dots = REMAINING_DOTS.map(({ degrees, radius }) => {
    const { x, y } = computeRingPoint(degrees);
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${paint}"/>`;
  });
  return `
    <path d="M${start.x} ${start.y} A${RING_RADIUS} ${RING_RADIUS} 0 1 1 ${end.x} ${end.y}"
      fill="none" stroke="${paint}" stroke-width="${RING_WIDTH}" stroke-linecap="round"/>
    ${dots.join('')}`;
}

/** The seams are masked out, so the glove keeps them in one colour and on any background. */
function drawGlove(paint: string): string {
  return `
    <g transform="${GLOVE_TRANSFORM}">
      <mask id="seams">
        <rect x="-300" y="-300" width="600" height="600" fill="white"/>
        <g fill="none" stroke="black" stroke-width="20" stroke-linecap="round">
          <path d="${THUMB_SEAM_PATH}"/>
          <path d="${KNUCKLE_SEAM_PATH}"/>
          <path d="${STRAP_SEAM_PATH}" stroke-width="30"/>
        </g>
      </mask>
      <path d="${FIST_PATH} ${CUFF_PATH}" fill="${paint}" mask="url(#seams)"/>
    </g>`;
}

/** Returns the mark as SVG elements. */
export function drawMark(paint: MarkPaint): string {
  return drawRing(paint.ring) + drawGlove(paint.glove);
}
