// Signs out after a question, which warns of any messages that would be lost.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsentCount } from '../hooks/useOutbox';
import { useSignOut } from '../hooks/useSignOut';
import { ConfirmSheet } from './ConfirmSheet';
import { SheetRow } from './SheetRow';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const unsentCount = useUnsentCount();
  const { signOut, isSigningOut } = useSignOut();
  const [isAsking, setAsking] = useState(false);
  const wouldLoseMessages = unsentCount > 0;
  return (
    <>
      <SheetRow
        icon="log-out-outline"
        tone="danger"
        label={t('settings.signOut')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        title={t('settings.signOutTitle')}
        message={
          wouldLoseMessages
            ? t('settings.unsent', { count: unsentCount })
            : t('settings.signOutMessage')
        }
        confirmLabel={t(wouldLoseMessages ? 'settings.signOutAnyway' : 'settings.signOut')}
        destructive={wouldLoseMessages}
        busy={isSigningOut}
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
