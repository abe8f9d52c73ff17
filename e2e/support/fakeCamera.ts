import type { LaunchOptions } from '@playwright/test';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import config from '../../playwright.config';

/** The modules of UPC-A 612345000784: guard, six left digits, guard, six right digits, guard. */
const BARCODE_MODULES = [
  '101',
  '0101111 0011001 0010011 0111101 0100011 0110001',
  '01010',
  '1110010 1110010 1110010 1000100 1001000 1011100',
  '101',
]
  .join('')
  .replaceAll(' ', '');
const WIDTH = 640;
const HEIGHT = 480;
const MODULE_WIDTH = 3;
const BAR_HEIGHT = 80;
const LABEL_MARGIN = 12;
const LUMA = { background: 70, label: 235, bar: 16 };
const NEUTRAL_CHROMA = 128;

function getLuma(x: number, y: number): number {
  const moduleIndex = Math.floor((x - WIDTH / 2) / MODULE_WIDTH + BARCODE_MODULES.length / 2);
  const verticalOverflow = Math.abs(y - HEIGHT / 2 - 20) - BAR_HEIGHT / 2;
  if (verticalOverflow < 0 && BARCODE_MODULES[moduleIndex] === '1') return LUMA.bar;
  const isOnLabel =
    verticalOverflow < LABEL_MARGIN &&
    moduleIndex >= -LABEL_MARGIN &&
    moduleIndex < BARCODE_MODULES.length + LABEL_MARGIN;
  return isOnLabel ? LUMA.label : LUMA.background;
}

/** Options that make Chromium's camera show the barcode of the catalog's lunch bag. */
export function createFakeCameraOptions(): LaunchOptions {
  const pixelCount = WIDTH * HEIGHT;
  const frame = Buffer.alloc(pixelCount * 1.5, NEUTRAL_CHROMA);
  for (let index = 0; index < pixelCount; index += 1) {
    frame[index] = getLuma(index % WIDTH, Math.floor(index / WIDTH));
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const videoFile = path.join(mkdtempSync(path.join(tmpdir(), 'tallyport-')), 'barcode.y4m');
  writeFileSync(videoFile, Buffer.concat([header, frame]));
  return {
    ...config.use?.launchOptions,
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoFile}`],
  };
}
