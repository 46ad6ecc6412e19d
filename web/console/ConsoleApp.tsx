// The console's root, and its three gates: connected, signed in, and an administrator.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { RouterProvider } from 'react-router';

import { isForbidden } from './api/calls';
import type { Connection } from './api/connection';
import { watchSignIn } from './api/signIn';
import { Doorway } from './components/Doorway';
import { LoadState } from './components/LoadState';
import { ConnectionContext, useConnection } from './hooks/useConnection';
import { COMPANY_DATA, SetUpContext, useSetUpQuery } from './hooks/useSetUp';
import { NotAllowedPage } from './pages/NotAllowedPage';
import { SignInPage } from './pages/SignInPage';
import { router } from './router';

export function ConsoleApp({ connect }: { connect: () => Promise<Connection> }): ReactElement {
  const connection = useQuery({ queryKey: ['connection'], queryFn: connect, staleTime: Infinity });
  if (!connection.data)
    return (
      <Doorway>
        <LoadState query={connection} />
      </Doorway>
    );
  return (
    <ConnectionContext value={connection.data}>
      <SignInGate />
    </ConnectionContext>
  );
}

function SignInGate(): ReactElement | null {
  const connection = useConnection();
  const queryClient = useQueryClient();
  const [isSignedIn, setSignedIn] = useState<boolean>();

  useEffect(() => watchSignIn(connection, setSignedIn), [connection]);
  useEffect(() => {
    if (!isSignedIn) queryClient.removeQueries({ queryKey: [COMPANY_DATA] });
  }, [isSignedIn, queryClient]);

  if (isSignedIn === undefined) return null;
  return isSignedIn ? <AdministratorGate /> : <SignInPage />;
}

function AdministratorGate(): ReactElement {
  const setUp = useSetUpQuery();
  if (isForbidden(setUp.error)) return <NotAllowedPage />;
  if (!setUp.data)
    return (
      <Doorway>
        <LoadState query={setUp} />
      </Doorway>
    );
  return (
    <SetUpContext value={setUp.data}>
      <RouterProvider router={router} />
    </SetUpContext>
  );
}
