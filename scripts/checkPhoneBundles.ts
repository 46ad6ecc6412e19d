// Holds the exported phone bundles to their promises: bytecode, small, and nothing from dev/.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

export const MAX_BUNDLE_MB = 6.5;
const NOT_FOR_RELEASE = /^\/?(dev|test|bench|functions)\//;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(['ios', 'android']),
    z.object({
      bundle: z.string().endsWith('.hbc'),
      assets: z.array(z.object({ ext: z.string() })),
    }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(file: string): unknown {
  return JSON.parse(readFileSync(file, 'utf8'));
}

interface PhoneBundle {
  platform: string;
  file: string;
  megabytes: number;
  fonts: number;
}

export function readPhoneBundles(folder: string): PhoneBundle[] {
  const { fileMetadata } = metadataSchema.parse(readJson(join(folder, 'metadata.json')));
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => {
    const file = join(folder, bundle);
    const fonts = assets.filter(({ ext }) => ext === 'ttf').length;
    return { platform, file, megabytes: statSync(file).size / 1e6, fonts };
  });
}

export function checkPhoneBundles(folder: string): void {
  for (const { platform, file, megabytes } of readPhoneBundles(folder)) {
    const { sources } = sourceMapSchema.parse(readJson(`${file}.map`));
    const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);

    console.log(`The ${platform} bundle is ${megabytes.toFixed(2)} MB of Hermes bytecode`);
    if (megabytes > MAX_BUNDLE_MB)
      throw new Error(`That is over the limit of ${MAX_BUNDLE_MB} MB.`);
  }
}
