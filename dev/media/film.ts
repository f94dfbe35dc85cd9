import { stat } from 'node:fs/promises';
import type { Language } from '@drumbun/shared/contracts/common';
import type { Locator, Page } from '@playwright/test';
import { escape } from 'es-toolkit';
import { execa } from 'execa';
import sharp from 'sharp';

const SETTLE_MS = 1200;
const SECONDS_A_CAPTION = 3;
const CAPTION_HEIGHT = 110;
const MAX_BYTES = 1_000_000;

export type Words = [en: string, ro: string];

/** A tutorial clip: one frame a step, with its caption, and a ring round what is pressed. */
export class Film {
  private readonly frames: Buffer[] = [];

  constructor(
    private readonly page: Page,
    private readonly language: Language,
  ) {}

  say([en, ro]: Words) {
    return this.language === 'en' ? en : ro;
  }

  find(role: 'button' | 'link' | 'checkbox' | 'textbox' | 'tab', name: Words) {
    return this.page.getByRole(role, { name: new RegExp(`^${this.say(name)}`) }).last();
  }

  settle() {
    return this.page.waitForTimeout(SETTLE_MS);
  }

  async show(caption: Words, target?: Locator) {
    await target?.scrollIntoViewIfNeeded();
    await this.settle();
    await target?.evaluate((element) => element.setAttribute('data-ringed', ''));
    const shot = await this.page.screenshot({
      style: '[data-ringed] { outline: 4px solid #F59E0B !important; outline-offset: -2px }',
    });
    await target?.evaluate((element) => element.removeAttribute('data-ringed'));

    const { width, height } = await sharp(shot).metadata();
    const text = {
      text: `<span color="white">${escape(this.say(caption))}</span>`,
      font: 'Pretendard Std SemiBold 28',
      fontfile: 'apps/mobile/assets/fonts/Pretendard-SemiBold.otf',
      width: width - 40,
      align: 'centre',
      rgba: true,
    } as const;
    const { data, info } = await sharp({ text }).png().toBuffer({ resolveWithObject: true });
    this.frames.push(
      await sharp(shot)
        .extend({ bottom: CAPTION_HEIGHT, background: '#0F172A' })
        .composite([
          {
            input: data,
            left: Math.round((width - info.width) / 2),
            top: height + Math.round((CAPTION_HEIGHT - info.height) / 2),
          },
        ])
        .png()
        .toBuffer(),
    );
  }

  async press(target: Locator, caption: Words) {
    await this.show(caption, target);
    await target.click();
  }

  async save(path: string) {
    await execa({
      input: Buffer.concat(this.frames),
    })`ffmpeg -y -f image2pipe -framerate 1/${SECONDS_A_CAPTION} -i - -vf crop=trunc(iw/2)*2:trunc(ih/2)*2,fps=5,format=yuv420p -c:v libx264 -tune stillimage -crf 31 -movflags +faststart ${path}`;
    if ((await stat(path)).size > MAX_BYTES) throw new Error(`${path} is larger than 1 MB`);
  }
}
