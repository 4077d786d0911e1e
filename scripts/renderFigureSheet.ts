/**
 * Renders the figures to PNG files in screenshots/, with the geometry and colours of the app.
 *
 *   npm run figures                          every still, in each palette
 *   npm run figures -- jab jab,cross         one film strip for each comma-separated list of ids
 *
 * Requires Chromium, on PATH or at CHROMIUM_PATH.
 */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { traceFrame, type Frame } from '@/shared/ui/figure/geometry/framePaths';
import { listLayers, VIEW_BOX } from '@/shared/ui/figure/layers';
import { FIGURE_IDS, hasPoses } from '@/shared/ui/figure/motions';
import { buildTimeline, getStillFrame, sampleFrame } from '@/shared/ui/figure/timeline';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { findChromiumExecutable } from './chromium.mts';

const OUTPUT_DIRECTORY = 'screenshots';
const SHEET_WIDTH = 1800;
const FRAME_INTERVAL_MS = 70;
const BACKGROUND_COLORS = { light: '#FFFFFF', dark: '#1C1D20', header: '#A21D22' };

type PaletteName = keyof typeof FIGURE_COLORS;
type Sheet = { fileName: string; paletteName: PaletteName; html: string };

function renderFigure(frame: Frame, paletteName: PaletteName, size: number, label: string): string {
  const paths = traceFrame(frame);
  const elements = listLayers(FIGURE_COLORS[paletteName]).map(({ name, paint }) => {
    const { fill, stroke = 'none', strokeWidth = 0, strokeDasharray = 'none' } = paint;
    return `<path d="${paths[name].d}" opacity="${paths[name].opacity}" fill="${fill}"
      stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}"/>`;
  });
  return `<figure style="display: inline-block; margin: 0 0 8px; text-align: center">
    <svg width="${size}" height="${size}" viewBox="${VIEW_BOX}">${elements.join('')}</svg>
    <figcaption>${label}</figcaption></figure>`;
}

function createStillSheet(paletteName: PaletteName): Sheet {
  const largeStills = FIGURE_IDS.map((id) => renderFigure(getStillFrame(id), paletteName, 225, id));
  const smallStills = FIGURE_IDS.map((id) => renderFigure(getStillFrame(id), paletteName, 56, ''));
  const html = `${largeStills.join('')}<br>${smallStills.join('')}`;
  return { fileName: `figures-${paletteName}.png`, paletteName, html };
}

function renderFilmStrip(idList: string): string {
  const techniqueIds = idList.split(',');
  if (!techniqueIds.every(hasPoses)) {
    throw new Error(`Each id must be one of ${FIGURE_IDS.join(', ')}, received ${idList}`);
  }
  const timeline = buildTimeline(techniqueIds);
  let html = `<h3>${idList}</h3>`;
  for (let timeMs = 0; timeMs < timeline.durationMs; timeMs += FRAME_INTERVAL_MS) {
    html += renderFigure(sampleFrame(timeline, timeMs), 'light', 112, `${timeMs} ms`);
  }
  return html;
}

function createSheets(idLists: string[]): Sheet[] {
  if (idLists.length === 0) return (['light', 'dark', 'header'] as const).map(createStillSheet);
  const html = idLists.map(renderFilmStrip).join('');
  return [{ fileName: 'figures-film-strips.png', paletteName: 'light', html }];
}

async function writeSheets(sheets: Sheet[]): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumExecutable() });
  try {
    const page = await browser.newPage({
      viewport: { width: SHEET_WIDTH, height: 200 },
      deviceScaleFactor: 2,
    });
    for (const { fileName, paletteName, html } of sheets) {
      await page.setContent(`<body style="margin: 0; font: 13px sans-serif;
        color: ${FIGURE_COLORS[paletteName].rearLimb};
        background: ${BACKGROUND_COLORS[paletteName]}">${html}</body>`);
      const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
      await page.screenshot({ path: outputPath, fullPage: true });
      console.log(outputPath);
    }
  } finally {
    await browser.close();
  }
}

void writeSheets(createSheets(process.argv.slice(2)));
