import type { ReactElement } from 'react';

import { BrandMark } from '../components/BrandMark';
import { Screen } from '../components/Screen';

export function SignInScreen(): ReactElement {
  return (
    <Screen>
      <BrandMark large />
    </Screen>
  );
}
