// Loads the user and their company for every screen, and ends a session that the server has ended.
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { labelsSource, locationsSource, tenantSource } from '../api/company';
import { userSource } from '../api/users';
import { ErrorState, LoadingState } from '../components/PageState';
import { Screen } from '../components/Screen';
import { useLive } from '../hooks/useLive';
import { useServerContact } from '../hooks/useServerContact';
import { useSession } from '../hooks/useSession';
import { useSessionExpiry } from '../hooks/useSessionExpiry';
import { CompanyContext, MeContext, ServerInReachContext } from '../hooks/useWorkplace';

export function Workplace({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const { backend, tenantId } = session;

  const me = useLive(userSource(backend, session), { saveAs: 'me', pinned: true });
  const tenant = useLive(tenantSource(backend, tenantId), { saveAs: 'tenant', pinned: true });
  const locations = useLive(locationsSource(backend, tenantId), {
    saveAs: 'locations',
    pinned: true,
  });
  const labels = useLive(labelsSource(backend, tenantId), { saveAs: 'labels', pinned: true });
  const isServerInReach = useServerContact(me.isLive);
  useSessionExpiry(me);

  const company = useMemo(() => {
    if (!tenant.data || !locations.data || !labels.data) return null;
    return { tenant: tenant.data, locations: locations.data, labels: labels.data };
  }, [tenant.data, locations.data, labels.data]);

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
