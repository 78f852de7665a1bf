/** Renders the app icons and the splash image in assets/images from assets/art/app-icon.svg. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { getChromiumLaunchOptions } from './chromium';

const OUTPUT_DIRECTORY = 'assets/images';
/** The center of the mascot with its cap, in the units of the source drawing. */
const CENTER = { x: 140, y: 112 };

const HIDE_BACKGROUND = 'svg > :not(#body) { display: none }';
const HIDE_MASCOT =
  '#body { display: none } svg > rect { x: -200px; y: -200px; width: 700px; height: 700px }';
const SILHOUETTE = `${HIDE_BACKGROUND} #body { filter: url(#silhouette) }`;
/** Makes dark areas opaque white and light areas transparent. */
const SILHOUETTE_FILTER = `<svg style="position: absolute" width="0" height="0"><filter id="silhouette" style="display: inline" color-interpolation-filters="sRGB">
  <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  -1.8 -3.6 -0.6 4 0" /></filter></svg>`;

/** Android masks an adaptive icon to the central 61%, so those have a larger `viewSize`. */
const IMAGES = [
  { name: 'icon', pixelSize: 1024, viewSize: 220, css: '' },
  { name: 'adaptive-foreground', pixelSize: 1024, viewSize: 340, css: HIDE_BACKGROUND },
  { name: 'adaptive-background', pixelSize: 1024, viewSize: 340, css: HIDE_MASCOT },
  { name: 'adaptive-monochrome', pixelSize: 1024, viewSize: 340, css: SILHOUETTE },
  { name: 'notification-icon', pixelSize: 96, viewSize: 190, css: SILHOUETTE },
  { name: 'splash', pixelSize: 800, viewSize: 240, css: HIDE_BACKGROUND },
];

async function generateImages(): Promise<void> {
  const source = readFileSync('assets/art/app-icon.svg', 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { name, pixelSize, viewSize, css } of IMAGES) {
    const viewBox = `viewBox="${CENTER.x - viewSize / 2} ${CENTER.y - viewSize / 2} ${viewSize} ${viewSize}"`;
    const page = await browser.newPage({ viewport: { width: pixelSize, height: pixelSize } });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${css}</style>${SILHOUETTE_FILTER}${source.replace(/viewBox="[^"]*"/, viewBox)}`,
    );
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void generateImages();
