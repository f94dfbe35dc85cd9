import bwipjs from 'bwip-js';
import { sum } from 'es-toolkit';

/** Code 128 as an SVG path one unit high. The library's own drawing takes ten times as long. */
export function barcodeOf(text: string) {
  // The widths of bars and spaces in turn.
  const [{ sbs }] = bwipjs.raw({ bcid: 'code128', text }) as [{ sbs: number[]; bbs: []; bhs: [] }];
  const strokes = sbs.map((width, index) => (index % 2 ? `m${width} 0` : `v1h${width}v-1`));
  return { width: sum(sbs), path: `M0 0${strokes.join('')}` };
}
