const WHITE = '#FFFFFF';
const BLACK = '#000000';
const SLATE = '#0F172A';
const READABLE_CONTRAST = 4.5;

/** WCAG's relative luminance of a #RRGGBB colour. */
function luminanceOf(color: string) {
  const channelAt = (start: number) => {
    const level = parseInt(color.slice(start, start + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channelAt(1) + 0.7152 * channelAt(3) + 0.0722 * channelAt(5);
}

const standsOutFromWhite = (color: string) =>
  1.05 / (luminanceOf(color) + 0.05) >= READABLE_CONTRAST;

/** The colour for text on a brand colour. Only pure black is readable wherever white is not. */
export const inkOn = (brandColor: string) => (standsOutFromWhite(brandColor) ? WHITE : BLACK);

/** The colour for branded text and lines on white: the brand's own, unless it is too pale. */
export const accentOf = (brandColor: string) =>
  standsOutFromWhite(brandColor) ? brandColor : SLATE;
