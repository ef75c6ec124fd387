import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  drawOffscreen,
  makeOffscreenSurface,
} from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import { Placement } from '@/components/artwork/Placement';

import { CONTROL_IMAGES } from './controlImages';
import { IDENTITY_IMAGES } from './identityImages';
import { ILLUSTRATION_IMAGES } from './illustrationImages';
import type { ImageDefinition } from './ImageDefinition';

const OUTPUT_DIRECTORY = 'assets/images';

async function writeImage(definition: ImageDefinition): Promise<void> {
  const { name, width, height, pixelRatio = 3, drawing } = definition;
  const surface = makeOffscreenSurface(width * pixelRatio, height * pixelRatio);
  const image = await drawOffscreen(surface, <Placement scale={pixelRatio}>{drawing}</Placement>);
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  await writeFile(outputPath, image.encodeToBytes());
  console.log(outputPath);
}

async function generateImages(): Promise<void> {
  await LoadSkiaWeb();
  for (const definition of [...CONTROL_IMAGES, ...ILLUSTRATION_IMAGES, ...IDENTITY_IMAGES]) {
    await writeImage(definition);
  }
}

void generateImages();
