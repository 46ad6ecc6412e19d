import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { aBuiltWidget } from '../../support/widgetBundle';

const webFolder = aBuiltWidget();

it('keeps the widget under 20 KB gzipped', () => {
  const script = readFileSync(join(webFolder, 'widget/widget.js'));

  expect(gzipSync(script).length).toBeLessThan(20_000);
});
