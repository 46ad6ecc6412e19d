// Holds the exported phone bundles to their promises: bytecode, small, and nothing from dev/.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const MAX_BUNDLE_MB = 6.5;
const NOT_FOR_RELEASE = /^\/?(dev|test|bench|functions)\//;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(['ios', 'android']),
    z.object({ bundle: z.string().endsWith('.hbc') }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(file: string): unknown {
  return JSON.parse(readFileSync(file, 'utf8'));
}

export function checkPhoneBundles(folder: string): void {
  const { fileMetadata } = metadataSchema.parse(readJson(join(folder, 'metadata.json')));
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const file = join(folder, bundle);
    const { sources } = sourceMapSchema.parse(readJson(`${file}.map`));
    const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);

    const megabytes = statSync(file).size / 1e6;
    console.log(`The ${platform} bundle is ${megabytes.toFixed(2)} MB of Hermes bytecode`);
    if (megabytes > MAX_BUNDLE_MB)
      throw new Error(`That is over the limit of ${MAX_BUNDLE_MB} MB.`);
  }
}
