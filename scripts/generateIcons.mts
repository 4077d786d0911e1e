import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromiumExecutable } from './chromium.mts';
import { drawMark, MARK_DIAMETER } from './icons/mark.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../assets/images');
const IMAGE_SIZE_PX = 1024;

const COLOR_MARK = drawMark({ glove: '#FFFFFF', ring: '#FFC247' });
const MONOCHROME_MARK = drawMark({ glove: '#FFFFFF', ring: '#FFFFFF' });
const SHADOWED_MARK = `<g style="filter: drop-shadow(0 14px 16px #4A060866)">${COLOR_MARK}</g>`;

type Icon = {
  fileName: string;
  mark: string;
  /** The mark's diameter as a fraction of the image's side. */
  markScale: number;
  /** A CSS background. */
  background: string;
};

// Android shows the central 72 dp of an adaptive icon's 108 dp, often as a circle.
const ADAPTIVE_MARK_SCALE = 58 / 108;

const ICONS: Icon[] = [
  {
    fileName: 'icon.png',
    mark: SHADOWED_MARK,
    markScale: 0.8,
    background: 'linear-gradient(200deg, #D71113 25%, #A21D22)',
  },
  {
    fileName: 'adaptive-icon.png',
    mark: SHADOWED_MARK,
    markScale: ADAPTIVE_MARK_SCALE,
    background: 'transparent',
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    mark: MONOCHROME_MARK,
    markScale: ADAPTIVE_MARK_SCALE,
    background: 'transparent',
  },
  // Android masks the splash image to a 192 dp circle, and app.json draws this one 200 dp wide.
  { fileName: 'splash-icon.png', mark: COLOR_MARK, markScale: 0.8, background: 'transparent' },
];

function buildIconHtml({ mark, markScale, background }: Icon): string {
  const viewSize = MARK_DIAMETER / markScale;
  const viewBox = [-viewSize / 2, -viewSize / 2, viewSize, viewSize].join(' ');
  return `
    <body style="margin: 0">
      <svg viewBox="${viewBox}" style="display: block; background: ${background}">${mark}</svg>
    </body>`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const browser = await chromium.launch({ executablePath: findChromiumExecutable() });
try {
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const icon of ICONS) {
    await page.setContent(buildIconHtml(icon));
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, icon.fileName),
      // The App Store rejects an icon that has an alpha channel.
      omitBackground: icon.background === 'transparent',
    });
    console.log(`Wrote assets/images/${icon.fileName}`);
  }
} finally {
  await browser.close();
}
