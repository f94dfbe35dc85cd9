import sharp from 'sharp';

// A "D" drawn as a road, with its centre line.
const ROAD = 'M33 27h15a23 23 0 0 1 0 46H33z';
const mark = `
  <path d="${ROAD}" fill="none" stroke="#fff" stroke-width="15" stroke-linejoin="round"/>
  <path d="M42 27h6a23 23 0 0 1 0 46H33V36" fill="none" stroke="#0F766E" stroke-width="2.4"
    stroke-dasharray="4.5 5.5" stroke-linecap="round" stroke-linejoin="round"/>
  <circle cx="33" cy="27" r="4" fill="#F59E0B"/>`;

const tile = (radius: number) => `
  <linearGradient id="mint" x2="1" y2="1"><stop stop-color="#14B8A6"/><stop offset="1" stop-color="#0F766E"/></linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#mint)"/>${mark}`;

const pictures = [
  { file: 'icon.png', size: 1024, drawing: tile(0) },
  { file: 'logo.png', size: 168, drawing: tile(26) },
  // Android crops an adaptive icon to its middle two thirds.
  {
    file: 'mark.png',
    size: 1024,
    drawing: `<g transform="translate(14 15) scale(.7)">${mark}</g>`,
  },
];

for (const { file, size, drawing } of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`apps/mobile/assets/${file}`);
}
