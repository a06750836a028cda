// Where each tooth lies in the picture of the mouth, in points. It is drawn as a mirror shows it.

export const GUM_WIDTH = 48;

export type Dentition = 'permanent' | 'milk';

/** `shares` are the teeth's relative widths, from the front tooth back. */
const ARCHES = {
  permanent: { firstQuadrant: 1, halfWidth: 120, depth: 184, shares: [1, 0.95, 0.95, 1, 1, 1.3, 1.25, 1.2] },
  milk: { firstQuadrant: 5, halfWidth: 112, depth: 140, shares: [1, 0.95, 1, 1.2, 1.35] },
};

const GAP_BETWEEN_JAWS = 20;
const SAMPLES = 180;

export const dentitionOf = (tooth: number): Dentition => (tooth > 50 ? 'milk' : 'permanent');

/** An FDI number is a quadrant, counted from the upper right, and a place from the front. */
export function placeOf(tooth: number) {
  const quadrant = (Math.floor(tooth / 10) - 1) % 4;
  return {
    jaw: quadrant < 2 ? 'upper' : 'lower',
    side: quadrant % 3 === 0 ? 'right' : 'left',
    fromFront: (tooth % 10) - 1,
  } as const;
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** The teeth of one quadrant, side by side along a quarter of an ellipse. */
function quadrantOf({ halfWidth, depth, shares }: (typeof ARCHES)[Dentition]) {
  const step = Math.PI / 2 / SAMPLES;
  let length = 0;
  const lengths = Array.from({ length: SAMPLES }, (_, at) => {
    return (length += step * Math.hypot(halfWidth * Math.cos(at * step), depth * Math.sin(at * step)));
  });
  const unit = length / sum(shares);
  return shares.map((share, index) => {
    const middle = unit * (sum(shares.slice(0, index)) + share / 2);
    const angle = step * (lengths.findIndex((reached) => reached >= middle) + 0.5);
    const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
    const turn = Math.atan2(depth * sine, halfWidth * cosine);
    return { x: halfWidth * sine, y: depth * cosine + GAP_BETWEEN_JAWS / 2, size: unit * share, turn };
  });
}

export function drawMouth(dentition: Dentition) {
  const arch = ARCHES[dentition];
  const quadrant = quadrantOf(arch);
  const [middleX, middleY] = [
    arch.halfWidth + GUM_WIDTH / 2,
    arch.depth + (GAP_BETWEEN_JAWS + GUM_WIDTH) / 2,
  ];
  const teeth = [0, 1, 2, 3].flatMap((offset) =>
    quadrant.map(({ x, y, size, turn }, index) => {
      const tooth = (arch.firstQuadrant + offset) * 10 + index + 1;
      const { jaw, side } = placeOf(tooth);
      const [across, down] = [side === 'right' ? 1 : -1, jaw === 'lower' ? 1 : -1];
      return { tooth, x: middleX + across * x, y: middleY + down * y, size, turn: -across * down * turn };
    }),
  );
  const gums = [-1, 1].map((down) => {
    const start = `${middleX - arch.halfWidth} ${middleY + (down * GAP_BETWEEN_JAWS) / 2}`;
    return `M ${start} a ${arch.halfWidth} ${arch.depth} 0 0 ${Number(down < 0)} ${2 * arch.halfWidth} 0`;
  });
  return { teeth, gums: gums.join(' '), frame: { width: 2 * middleX, height: 2 * middleY } };
}
