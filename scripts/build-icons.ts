import { chromium } from '@playwright/test';

import { HILL_PATHS, SKY_PALETTES } from '../src/ui/sky/sky-palettes';
import { LIGHT_COLORS } from '../src/ui/tokens';
import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';

const OUTPUT_DIRECTORY = 'assets/images';
const WINDOW_WIDTH = 390;
const WINDOW_HEIGHT = 480;
const WINDOW_PATH = 'M0 195a195 195 0 0 1 390 0V424a56 56 0 0 1-56 56H56a56 56 0 0 1-56-56Z';

const { gradient, hills, sunColor } = SKY_PALETTES.dawn;

const COLOR_WINDOW = `
  <linearGradient id="sky" x2="0" y2="0.76">
    ${[0, 0.45, 0.78, 1].map((offset, index) => `<stop offset="${offset}" stop-color="${gradient[index]}"/>`).join('')}
  </linearGradient>
  <radialGradient id="glow">
    <stop stop-color="${sunColor}" stop-opacity="0.6"/>
    <stop offset="1" stop-color="${sunColor}" stop-opacity="0"/>
  </radialGradient>
  <clipPath id="window"><path d="${WINDOW_PATH}"/></clipPath>
  <g clip-path="url(#window)">
    <rect width="390" height="400" fill="url(#sky)"/>
    <circle cx="195" cy="318" r="190" fill="url(#glow)"/>
    <circle cx="195" cy="318" r="78" fill="${sunColor}"/>
    ${HILL_PATHS.map((path, index) => `<path d="${path}" fill="${hills[index]}" transform="translate(0 322)"/>`).join('')}
    <rect y="440" width="390" height="40" fill="${hills[3]}"/>
  </g>`;

const OUTLINED_WINDOW = `
  <path d="${WINDOW_PATH}" stroke="${sunColor}" stroke-width="16"/>${COLOR_WINDOW}`;

const MONOCHROME_WINDOW = `
  <path d="${WINDOW_PATH}" fill="none" stroke="white" stroke-width="40"/>
  <path d="M103 306a92 92 0 0 1 184 0v26c-60-4-110-28-184-26Z" fill="white"/>
  <path d="M0 350C150 312 230 386 390 368V430l-50 50H50L0 430Z" fill="white"/>`;

/** `heightRatio` is the window's share of the image. Android masks all but a central circle. */
const IMAGES = [
  { name: 'icon', size: 1024, heightRatio: 0.72, drawing: COLOR_WINDOW, isOpaque: true },
  { name: 'adaptive-icon', size: 1024, heightRatio: 0.46, drawing: COLOR_WINDOW },
  { name: 'monochrome-icon', size: 1024, heightRatio: 0.38, drawing: MONOCHROME_WINDOW },
  { name: 'splash-icon', size: 1024, heightRatio: 0.66, drawing: OUTLINED_WINDOW },
  { name: 'notification-icon', size: 96, heightRatio: 0.84, drawing: MONOCHROME_WINDOW },
];

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage();

  for (const { name, size, heightRatio, drawing, isOpaque } of IMAGES) {
    const side = WINDOW_HEIGHT / heightRatio;
    const viewBox = [(WINDOW_WIDTH - side) / 2, (WINDOW_HEIGHT - side) / 2, side, side].join(' ');
    const background = isOpaque ? LIGHT_COLORS.background : 'none';
    await page.setContent(
      `<svg width="${size}" height="${size}" viewBox="${viewBox}" style="background: ${background}">${drawing}</svg>`,
    );
    await page
      .locator('svg')
      .screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, omitBackground: !isOpaque });
  }
  await browser.close();
}

void buildIcons();
