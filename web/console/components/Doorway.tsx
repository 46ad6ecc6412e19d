// The frame of whatever comes before the console itself: loading, sign-in, a refusal.
import { keyOutline } from 'ionicons/icons';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { LanguageButton } from './LanguageButton';

export function Doorway({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <main className="doorway">
      <div className="doorway-brand">
        <Icon icon={keyOutline} />
        <h1>{t('common.brand')}</h1>
        <p className="second">{t('common.console')}</p>
      </div>
      {children}
      <LanguageButton />
    </main>
  );
}
