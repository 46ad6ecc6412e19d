import { useTranslation } from 'react-i18next';

import { updateOwnFields, type OwnFields } from '../api/users';
import { reportProblem } from '../reportProblem';
import { showToast } from '../stores/toastStore';
import { useSession } from './useSession';
import { useServerInReach } from './useWorkplace';

/**
 * Changes the user's status or settings, and shows the change at once. These only matter once the
 * server knows them, so offline the function says so and returns false.
 */
export function useUpdateMe(): (fields: OwnFields) => boolean {
  const { t } = useTranslation();
  const session = useSession();
  const isServerInReach = useServerInReach();

  return (fields) => {
    if (!isServerInReach) {
      showToast(t('common.needsConnection'));
      return false;
    }
    updateOwnFields(session.backend, session, fields).catch((error) => {
      reportProblem('saving a setting', error);
      showToast(t('common.actionFailed'));
    });
    return true;
  };
}
