// npm run assets:images [-- <source path filter>]
// Renders the SVG files in assets/sources/ to the WebP and PNG files in assets/images/.
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const SOURCE_ROOT = 'assets/sources';
const OUTPUT_ROOT = 'assets/images';
const WEBP_OPTIONS = { quality: 88, smartSubsample: true };
const PNG_OPTIONS = { compressionLevel: 9 };

interface RenderRule {
  /** Matches a path relative to SOURCE_ROOT. A source is rendered once per matching rule. */
  sourcePattern: RegExp;
  /** Relative to OUTPUT_ROOT. `*` is the source's base name; the extension selects the format. */
  outputTemplate: `${string}.${'webp' | 'png'}`;
  width: number;
  removeAlpha?: boolean;
}

const RENDER_RULES: RenderRule[] = [
  { sourcePattern: /^locations\//, outputTemplate: 'locations/*.webp', width: 384 },
  { sourcePattern: /^backgrounds\//, outputTemplate: 'backgrounds/*.webp', width: 2048 },
  { sourcePattern: /^backgrounds\//, outputTemplate: 'thumbnails/*.webp', width: 320 },
  { sourcePattern: /^illustrations\/egg-/, outputTemplate: 'illustrations/*.webp', width: 480 },
  {
    sourcePattern: /^illustrations\/premium-hero/,
    outputTemplate: 'illustrations/*.webp',
    width: 1600,
  },
  {
    sourcePattern: /^illustrations\/(?!egg-|premium-hero)/,
    outputTemplate: 'illustrations/*.webp',
    width: 900,
  },
  // App Store Connect rejects an icon that has an alpha channel.
  { sourcePattern: /^icon\/icon/, outputTemplate: 'icon/*.png', width: 1024, removeAlpha: true },
  { sourcePattern: /^icon\/icon/, outputTemplate: 'icon/logo.webp', width: 144 },
  { sourcePattern: /^icon\/(adaptive-|splash)/, outputTemplate: 'icon/*.png', width: 1024 },
];

async function listSourcePaths() {
  const entries = await readdir(SOURCE_ROOT, { recursive: true });
  return entries
    .filter((entry) => entry.endsWith('.svg'))
    .map((entry) => entry.replaceAll(path.sep, '/'));
}

async function renderImage(sourcePath: string, rule: RenderRule) {
  const baseName = path.parse(sourcePath).name;
  const outputPath = path.join(OUTPUT_ROOT, rule.outputTemplate.replace('*', baseName));
  await mkdir(path.dirname(outputPath), { recursive: true });

  // A path, unlike a buffer, lets librsvg resolve references to sibling files.
  const image = sharp(path.join(SOURCE_ROOT, sourcePath)).resize({ width: rule.width });
  if (rule.removeAlpha) image.removeAlpha();
  const encodedImage = outputPath.endsWith('.png')
    ? image.png(PNG_OPTIONS)
    : image.webp(WEBP_OPTIONS);
  await encodedImage.toFile(outputPath);
}

async function renderImages(pathFilter = '') {
  for (const sourcePath of await listSourcePaths()) {
    if (!`${SOURCE_ROOT}/${sourcePath}`.includes(pathFilter)) continue;
    const rules = RENDER_RULES.filter((rule) => rule.sourcePattern.test(sourcePath));
    await Promise.all(rules.map((rule) => renderImage(sourcePath, rule)));
  }
}

void renderImages(process.argv[2]);
