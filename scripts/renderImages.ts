// npm run assets:images [-- <name filter>]
// Renders assets/sources/<group>/*.svg to the WebP files in assets/images/<group>/.
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

interface RenderJob {
  sourceDirectory: string;
  outputDirectory: string;
  width: number;
  quality: number;
}

const RENDER_JOBS: RenderJob[] = [
  { sourceDirectory: 'locations', outputDirectory: 'locations', width: 384, quality: 88 },
  { sourceDirectory: 'illustrations', outputDirectory: 'illustrations', width: 720, quality: 90 },
  { sourceDirectory: 'backgrounds', outputDirectory: 'backgrounds', width: 2048, quality: 88 },
  { sourceDirectory: 'backgrounds', outputDirectory: 'thumbnails', width: 320, quality: 88 },
];

async function renderJob(job: RenderJob, nameFilter: string) {
  const sourceDirectory = path.join('assets/sources', job.sourceDirectory);
  const outputDirectory = path.join('assets/images', job.outputDirectory);
  await mkdir(outputDirectory, { recursive: true });
  for (const fileName of await readdir(sourceDirectory)) {
    const sourcePath = path.join(sourceDirectory, fileName);
    if (!sourcePath.includes(nameFilter)) continue;
    await sharp(sourcePath)
      .resize({ width: job.width })
      .webp({ quality: job.quality, smartSubsample: true })
      .toFile(path.join(outputDirectory, `${path.parse(fileName).name}.webp`));
  }
}

async function renderImages(nameFilter = '') {
  await Promise.all(RENDER_JOBS.map((job) => renderJob(job, nameFilter)));
}

void renderImages(process.argv[2]);
