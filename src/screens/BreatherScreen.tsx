import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';
import { TopBar } from '../components/TopBar';
import type { ScreenProps } from '../navigation/routes';

export function BreatherScreen({ route }: ScreenProps<'Breather'>): ReactElement {
  return (
    <Screen>
      <TopBar title={route.name} />
    </Screen>
  );
}
