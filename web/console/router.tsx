// Pages are named after the #, so the server needs to know neither them nor its own path prefix.
import { createHashRouter, Navigate } from 'react-router';

import { Frame } from './Frame';
import { PAGES } from './pages';
import { CrashPage } from './pages/CrashPage';

export const router = createHashRouter([
  {
    element: <Frame />,
    errorElement: <CrashPage />,
    children: [
      ...PAGES.map(({ path, Component }) => ({ path, Component })),
      ...['', '*'].map((path) => ({ path, element: <Navigate to="/people" replace /> })),
    ],
  },
]);
