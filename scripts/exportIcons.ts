import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const MARK_PATH = 'assets/icon/mark.svg';
const BACKGROUND_PATH = 'assets/icon/background.svg';
const IOS_CATALOG_PATH = 'ios/Oncemore/Images.xcassets';
const ANDROID_RESOURCES_PATH = 'android/app/src/main/res';

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];

// Sizes in density-independent pixels. The mark's artwork fits in a circle of 87% of its size.
const LEGACY_ICON_SIZE = 48;
const ADAPTIVE_ICON_SIZE = 108;
/** Inside the 66 dp circle that no launcher mask clips. */
const ADAPTIVE_MARK_SIZE = 68;
const ANDROID_SPLASH_SIZE = 288;
/** Inside the 192 dp circle to which Android clips a splash icon. */
const SPLASH_MARK_SIZE = 176;

const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

function renderSvg(source: string | Buffer, size: number): Promise<Buffer> {
  return sharp(source).resize(size, size).png().toBuffer();
}

/** Renders the mark at `markSize` pixels, centered on a transparent square of `size` pixels. */
async function renderMark(size: number, markSize: number): Promise<Buffer> {
  return sharp({ create: { width: size, height: size, channels: 4, background: TRANSPARENT } })
    .composite([{ input: await renderSvg(MARK_PATH, markSize) }])
    .png()
    .toBuffer();
}

async function renderIcon(size: number): Promise<Buffer> {
  return sharp(await renderSvg(BACKGROUND_PATH, size))
    .composite([{ input: await renderSvg(MARK_PATH, size) }])
    .png()
    .toBuffer();
}

/** `cornerRadius` is a percentage of the icon's size. */
async function renderMaskedIcon(size: number, cornerRadius: number): Promise<Buffer> {
  const mask = `<svg viewBox="0 0 100 100" width="1024" height="1024"><rect width="100" height="100" rx="${cornerRadius}"/></svg>`;
  return sharp(await renderIcon(size))
    .composite([{ input: await renderSvg(Buffer.from(mask), size), blend: 'dest-in' }])
    .png()
    .toBuffer();
}

async function writePng(filePath: string, image: Sharp): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

async function exportIosImages(): Promise<void> {
  const iconSetPath = `${IOS_CATALOG_PATH}/AppIcon.appiconset`;
  const mark = await renderSvg(MARK_PATH, 1024);
  // The App Store refuses a default icon with an alpha channel.
  await writePng(`${iconSetPath}/icon.png`, sharp(await renderIcon(1024)).removeAlpha());
  await writePng(`${iconSetPath}/icon-dark.png`, sharp(mark));
  await writePng(`${iconSetPath}/icon-tinted.png`, sharp(mark).flatten().grayscale());
  for (const scale of IOS_SCALES) {
    await writePng(
      `${IOS_CATALOG_PATH}/SplashLogo.imageset/logo@${scale}x.png`,
      sharp(await renderSvg(MARK_PATH, SPLASH_MARK_SIZE * scale)),
    );
  }
}

async function exportAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const images = {
      [`mipmap-${density}/ic_launcher`]: renderMaskedIcon(LEGACY_ICON_SIZE * scale, 20),
      [`mipmap-${density}/ic_launcher_round`]: renderMaskedIcon(LEGACY_ICON_SIZE * scale, 50),
      [`mipmap-${density}/ic_launcher_background`]: renderSvg(
        BACKGROUND_PATH,
        ADAPTIVE_ICON_SIZE * scale,
      ),
      // Also the monochrome layer, of which Android uses only the alpha channel.
      [`mipmap-${density}/ic_launcher_foreground`]: renderMark(
        ADAPTIVE_ICON_SIZE * scale,
        ADAPTIVE_MARK_SIZE * scale,
      ),
      [`drawable-${density}/splash_logo`]: renderMark(
        ANDROID_SPLASH_SIZE * scale,
        SPLASH_MARK_SIZE * scale,
      ),
    };
    for (const [name, image] of Object.entries(images)) {
      await writePng(`${ANDROID_RESOURCES_PATH}/${name}.png`, sharp(await image));
    }
  }
  await writePng('assets/icon/play-store.png', sharp(await renderIcon(512)));
}

async function exportIcons(): Promise<void> {
  await exportIosImages();
  await exportAndroidImages();
}

void exportIcons();
