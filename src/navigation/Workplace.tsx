// Loads the user and their company for every screen, and ends a session that the server has ended.
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { labelsSource, locationsSource, tenantSource } from '../api/company';
import { isRefusal } from '../api/liveSource';
import { watchSignInEnd } from '../api/signIn';
import { userSource } from '../api/users';
import { ErrorState, LoadingState } from '../components/PageState';
import { Screen } from '../components/Screen';
import { useLive } from '../hooks/useLive';
import { useServerContact } from '../hooks/useServerContact';
import { useSession, useSessionStore } from '../hooks/useSession';
import { CompanyContext, MeContext, ServerInReachContext } from '../hooks/useWorkplace';

export function Workplace({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const { backend, tenantId, userId } = session;
  const endSession = useSessionStore((state) => state.end);

  const me = useLive(userSource(backend, session), { saveAs: 'me', pinned: true });
  const tenant = useLive(tenantSource(backend, tenantId), { saveAs: 'tenant', pinned: true });
  const locations = useLive(locationsSource(backend, tenantId), {
    saveAs: 'locations',
    pinned: true,
  });
  const labels = useLive(labelsSource(backend, tenantId), { saveAs: 'labels', pinned: true });
  const isServerInReach = useServerContact(me.isLive);

  const company = useMemo(() => {
    if (!tenant.data || !locations.data || !labels.data) return null;
    return { tenant: tenant.data, locations: locations.data, labels: labels.data };
  }, [tenant.data, locations.data, labels.data]);

  // The rules hide a deactivated user's own document from them.
  const isDeactivated = isRefusal(me.error) || me.data?.active === false;
  useEffect(() => {
    if (isDeactivated) void endSession('expired');
  }, [isDeactivated, endSession]);
  useEffect(
    () => watchSignInEnd(backend, userId, () => void endSession('expired')),
    [backend, userId, endSession],
  );

  if (!me.data || !company) {
    const parts = [me, tenant, locations, labels];
    const hasFailed = !isServerInReach || parts.some((part) => part.error || part.data === null);
    const retry = (): void => parts.forEach((part) => void part.refresh());
    return <Screen>{hasFailed ? <ErrorState onRetry={retry} /> : <LoadingState />}</Screen>;
  }

  return (
    <MeContext value={me.data}>
      <CompanyContext value={company}>
        <ServerInReachContext value={isServerInReach}>{children}</ServerInReachContext>
      </CompanyContext>
    </MeContext>
  );
}
