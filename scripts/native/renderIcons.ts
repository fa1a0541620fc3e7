import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { COLORS_BY_SCHEME, type Colors } from '../../src/theme/tokens';
import { findChromium } from '../browser/findChromium';

const IOS_ICON_DIRECTORY = 'ios/WeightJournal/Images.xcassets/AppIcon.appiconset';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const WIDGET_WIDTHS_DP = { 'latest-weight': 160, 'weekly-progress': 336, 'day-counter': 160 };
const WIDGET_HEIGHT_DP = 160;

interface RasterImage {
  outputPath: string;
  /** The names of SVG files in assets/icon, from back to front. */
  layerNames: string[];
  widthPx: number;
  heightPx?: number;
  /** CSS declarations for each layer. */
  layerStyle?: string;
}

// The layers have an adaptive icon's margin, which `scale` crops.
const IOS_ICONS: RasterImage[] = [
  { name: 'AppIcon', layerNames: ['background', 'foreground'], layerStyle: 'scale: 1.5' },
  { name: 'AppIconDark', layerNames: ['foreground'], layerStyle: 'scale: 1.5' },
  {
    name: 'AppIconTinted',
    layerNames: ['foreground'],
    layerStyle: 'scale: 1.5; background: black; filter: grayscale(1)',
  },
].map(({ name, ...image }) => ({
  ...image,
  outputPath: `${IOS_ICON_DIRECTORY}/${name}.png`,
  widthPx: 1024,
}));

const LAUNCHER_LAYERS = ['background', 'foreground'].map((name): RasterImage => ({
  outputPath: `${ANDROID_RESOURCE_DIRECTORY}/mipmap-xxxhdpi/ic_launcher_${name}.png`,
  layerNames: [name],
  widthPx: 108 * ANDROID_DENSITY_SCALES.xxxhdpi,
}));

const NOTIFICATION_ICONS = Object.entries(ANDROID_DENSITY_SCALES).map(
  ([density, scale]): RasterImage => ({
    outputPath: `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/ic_notification.png`,
    layerNames: ['foreground'],
    widthPx: 24 * scale,
    layerStyle: 'scale: 1.95; filter: brightness(0) invert(1)',
  }),
);

function listWidgetPreviews(directoryName: string, colors: Colors): RasterImage[] {
  const colorVariables = Object.entries(colors).map(([name, color]) => `--${name}: ${color}`);
  return Object.entries(WIDGET_WIDTHS_DP).map(([name, widthDp]) => ({
    outputPath: `${ANDROID_RESOURCE_DIRECTORY}/${directoryName}/widget_${name.replace('-', '_')}_preview.png`,
    layerNames: [`widget-${name}`],
    widthPx: widthDp * ANDROID_DENSITY_SCALES.xxhdpi,
    heightPx: WIDGET_HEIGHT_DP * ANDROID_DENSITY_SCALES.xxhdpi,
    layerStyle: colorVariables.join(';'),
  }));
}

function buildFontFace(fontFamily: string): string {
  const fontBase64 = readFileSync(`assets/fonts/${fontFamily}.ttf`, 'base64');
  return `@font-face { font-family: ${fontFamily}; src: url(data:font/ttf;base64,${fontBase64}) }`;
}

function buildHtml({ layerNames, layerStyle = '' }: RasterImage): string {
  const layers = layerNames.map((name) => readFileSync(`assets/icon/${name}.svg`, 'utf8'));
  return `<style>
    ${buildFontFace('Fraunces-Medium')}
    ${buildFontFace('Inter-Medium')}
    svg { position: fixed; inset: 0; width: 100%; height: 100%; ${layerStyle} }
  </style>${layers.join('')}`;
}

async function renderImages(images: RasterImage[]): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-lcd-text'],
  });
  try {
    const page = await browser.newPage();
    for (const image of images) {
      await page.setViewportSize({ width: image.widthPx, height: image.heightPx ?? image.widthPx });
      await page.setContent(buildHtml(image));
      await page.screenshot({ path: image.outputPath, omitBackground: true });
      console.log(image.outputPath);
    }
  } finally {
    await browser.close();
  }
}

void renderImages([
  ...IOS_ICONS,
  ...LAUNCHER_LAYERS,
  ...NOTIFICATION_ICONS,
  ...listWidgetPreviews('drawable-xxhdpi', COLORS_BY_SCHEME.light),
  ...listWidgetPreviews('drawable-night-xxhdpi', COLORS_BY_SCHEME.dark),
]);
