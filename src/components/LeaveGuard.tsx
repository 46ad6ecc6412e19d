// Asks before a form with unsaved entries is left, by any way back.
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

export function LeaveGuard({ hasUnsaved }: { hasUnsaved: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsaved, ({ data }) => setHeldBack(data.action));
  if (!heldBack) return null;
  return (
    <ConfirmSheet
      visible
      destructive
      title={t('outcome.form.leaveTitle')}
      message={t('outcome.form.leaveMessage')}
      confirmLabel={t('outcome.form.leave')}
      cancelLabel={t('outcome.form.stay')}
      onConfirm={() => navigation.dispatch(heldBack)}
      onClose={() => setHeldBack(null)}
    />
  );
}
