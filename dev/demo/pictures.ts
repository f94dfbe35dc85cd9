import sharp from 'sharp';

async function drawn(size: number, shapes: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`;
  return new Blob([new Uint8Array(await sharp(Buffer.from(svg)).png().toBuffer())]);
}

export const companyLogo = () =>
  drawn(
    240,
    `<rect width="100" height="100" rx="22" fill="#1D4ED8"/><circle cx="72" cy="28" r="9" fill="#FACC15"/>
    <path d="M12 76 38 30l16 27 9-13 25 32z" fill="#fff"/>`,
  );

export const parcelPhoto = () =>
  drawn(
    320,
    `<rect width="100" height="100" fill="#CBD5E1"/><path d="m50 18 34 14-34 15-34-15z" fill="#DDB98A"/>
    <path d="m16 32 34 15v38L16 69z" fill="#C69C6D"/><path d="M84 32 50 47v38l34-16z" fill="#AD8355"/>
    <path d="m29 27 34 14v12l8-4V38L37 23z" fill="#F1E4CF"/><path d="m23 52 15 7v10l-15-7z" fill="#fff"/>`,
  );
