// The names under which the agent and colleagues write.
import { useTranslation } from 'react-i18next';

import { agentNameIn } from '../../domain/company';
import { useLanguage } from '../i18n/useLanguage';
import { useColleague, useCompany, useMe } from './useWorkplace';

export function useAgentName(): string {
  return agentNameIn(useCompany().tenant, useLanguage());
}

export function useStaffName(staffId: string | null): string {
  const { t } = useTranslation();
  const me = useMe();
  const isMe = staffId === me.id;
  const colleague = useColleague(isMe ? null : staffId);
  return (isMe ? me : colleague)?.displayName ?? t('thread.colleague');
}
