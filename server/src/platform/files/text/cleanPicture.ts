import sharp, { type Sharp } from 'sharp';

/** An A4 page at about 200 dots an inch: small print is legible, and more only costs time. */
export const PICTURE_SIDE_PIXELS = 2400;

const WHITE = 255;
const INK_BELOW = 170;
const MAX_TILT_DEGREES = 25;
/** Longer than any stroke of a letter. */
const RULE_PIXELS = 70;

type Grey = { data: Buffer; width: number; height: number };

async function greyOf(image: Sharp): Promise<Grey> {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export const imageOf = ({ data, width, height }: Grey) =>
  sharp(data, { raw: { width, height, channels: 1 } });

/** Makes the paper white under any light or shadow, and the darkest print black. */
async function evenOut(grey: Grey) {
  const { data, width, height } = grey;
  const small = await greyOf(imageOf(grey).resize(120, 120, { fit: 'inside' }).median(7));
  const paper = await greyOf(imageOf(small).resize(width, height, { fit: 'fill', kernel: 'linear' }));
  // Brightening a dark desk as much would turn its grain into print.
  const dimmestPaper = 0.6 * Math.max(1, ...small.data);
  const counts = new Uint32Array(WHITE + 1);
  for (let at = 0; at < data.length; at++) {
    const ink = Math.max(0, paper.data[at]! - data[at]!);
    data[at] = WHITE - (WHITE * ink) / Math.max(paper.data[at]!, dimmestPaper);
    counts[data[at]!]!++;
  }
  let darker = 0;
  const black = Math.min(
    200,
    counts.findIndex((count) => (darker += count) > data.length / 1000),
  );
  const gain = WHITE / (WHITE - black);
  return greyOf(imageOf(grey).linear(gain, -black * gain));
}

/** How sharply the ink falls into lines that run at an angle. */
function lineSharpnessOf({ data, width, height }: Grey) {
  const ink: number[] = [];
  for (let at = 0; at < data.length; at += 11) if (data[at]! < INK_BELOW) ink.push(at);
  return (degrees: number) => {
    const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
    const bands = new Int32Array(width + height);
    for (const at of ink) bands[((at / width) * cos - (at % width) * sin + width) >> 2]!++;
    return bands.reduce((sum, count, band) => sum + (count - (bands[band - 1] ?? 0)) ** 2, 0);
  };
}

function tiltOf(grey: Grey) {
  const sharpness = lineSharpnessOf(grey);
  const bestNear = (centre: number, steps: number, step: number) =>
    Array.from({ length: 2 * steps + 1 }, (_, index) => centre + (index - steps) * step)
      .map((degrees) => ({ degrees, score: Math.max(sharpness(degrees), sharpness(degrees + 90) / 3) }))
      .reduce((best, next) => (next.score > best.score ? next : best)).degrees;
  return bestNear(bestNear(0, MAX_TILT_DEGREES * 2, 0.5), 4, 0.1);
}

/** The rules of a table touch its print, and are read as letters or make whole cells pass for drawings. */
function eraseRules({ data, width, height }: Grey) {
  const original = Buffer.from(data);
  const eraseAlong = (start: number, step: number, length: number, beside: number) => {
    for (let index = 0, run = 0; index <= length; index++) {
      if (index < length && original[start + index * step]! < INK_BELOW) run++;
      else {
        for (let back = run < RULE_PIXELS ? 0 : run; back > 0; back--) {
          const at = start + (index - back) * step;
          data[at - beside] = data[at] = data[at + beside] = WHITE;
        }
        run = 0;
      }
    }
  };
  for (let row = 0; row < height; row++) eraseAlong(row * width, 1, width, width);
  for (let column = 0; column < width; column++) eraseAlong(column, width, height, 1);
}

/** From afar, words are bars: the shade changes less along them than across. */
async function liesSideways(grey: Grey) {
  const { data, width } = await greyOf(imageOf(grey).resize(Math.ceil(grey.width / 12)));
  const changeOver = (step: number) =>
    data.reduce((sum, shade, at) => sum + (shade - (data[at + step] ?? shade)) ** 2, 0);
  return changeOver(1) > changeOver(width);
}

/** On a picture with no ink, OCR takes the faintest grain for letters and labours over it. */
export const isBlank = ({ data }: Grey) =>
  data.reduce((ink, shade) => ink + Number(shade < INK_BELOW), 0) < data.length / 3000;

/** A photo or scan as OCR reads best: black on white, with level lines and no rules. It may be upside down. */
export async function cleanPicture(image: Sharp) {
  const sized = image
    .flatten({ background: 'white' })
    .resize(PICTURE_SIDE_PIXELS, PICTURE_SIDE_PIXELS, { fit: 'inside' });
  const even = await evenOut(await greyOf(sized));
  const level = await greyOf(imageOf(even).rotate(-tiltOf(even), { background: 'white' }));
  eraseRules(level);
  return (await liesSideways(level)) ? greyOf(imageOf(level).rotate(90)) : level;
}
