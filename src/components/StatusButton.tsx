import type { ReactElement } from 'react';

import { useMe } from '../hooks/useWorkplace';
import { fills } from '../theme/palette';
import { Dot } from './Dot';
import { Pill } from './Pill';

export function StatusButton(): ReactElement {
  return <Pill label={useMe().status} leading={<Dot color={fills.sage} />} />;
}
