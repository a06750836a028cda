// Redraws assets/ from the product's mark: `npm run icons -w mobile`.
import { MARK } from '@dental/domain/look/mark';
import { PALETTES, TEAL } from '@dental/domain/look/palette';
import sharp from 'sharp';

const deepTeal = PALETTES.light.brand;

const IMAGES = [
  { name: 'icon', pixels: 1024, margin: 12, color: '#ffffff', ground: deepTeal },
  // Android crops a third of this one.
  { name: 'icon-foreground', pixels: 1024, margin: 28, color: '#ffffff', ground: 'none' },
  { name: 'splash', pixels: 512, margin: 0, color: TEAL, ground: 'none' },
  { name: 'favicon', pixels: 64, margin: 0, color: TEAL, ground: 'none' },
];

for (const { name, pixels, margin, color, ground } of IMAGES) {
  const side = 48 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" fill="${ground}"/>
    <g transform="translate(${margin} ${margin})">
      <mask id="mark">
        <path d="${MARK.tooth}" fill="#fff"/>
        <path d="${MARK.smile}" fill="none" stroke="#000" stroke-width="${MARK.smileWidth}" stroke-linecap="round"/>
      </mask>
      <rect width="48" height="48" fill="${color}" mask="url(#mark)"/>
    </g>
  </svg>`;
  void sharp(Buffer.from(svg)).png({ palette: true }).toFile(`assets/${name}.png`);
}
