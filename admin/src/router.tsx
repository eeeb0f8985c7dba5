import { createBrowserRouter } from 'react-router';

import { NotFoundPage, UnexpectedErrorPage } from './shell/ErrorPages';
import { SessionGate } from './shell/SessionGate';

export const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      ErrorBoundary: UnexpectedErrorPage,
      children: [{ path: '*', Component: NotFoundPage }],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
