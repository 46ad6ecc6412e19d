import { z } from 'zod';

import { withoutDirectionMarks } from '../text';

/** A name with a dot in it, an IP address, or a developer's own computer. No wildcard. */
const HOST = /^(localhost|[a-z\d-]+(\.[a-z\d-]+)+)$/;

function withScheme(pasted: string): string {
  const address = withoutDirectionMarks(pasted).trim();
  return /^[a-z]+:\/\//i.test(address) ? address : `https://${address}`;
}

/** Any address on a site, as people paste it, becomes the origin that a browser reports for it. */
export const siteSchema = z
  .string()
  .min(1)
  .max(2000)
  .overwrite(withScheme)
  .pipe(z.url({ protocol: /^https?$/, hostname: HOST }))
  .transform((address) => new URL(address).origin);
