import { globeOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setLanguage, useLanguage } from '../i18n/language';
import { Button } from './Button';

export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const other = useLanguage() === 'en' ? 'ar' : 'en';
  return (
    <Button
      look="quiet"
      icon={globeOutline}
      label={t('common.otherLanguage')}
      onClick={() => setLanguage(other)}
    />
  );
}
