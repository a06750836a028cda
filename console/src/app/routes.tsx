import { createBrowserRouter, Navigate, type RouteObject } from 'react-router';
import { CrashPage, NotFoundPage } from './FaultPages';
import { AdminOnly, Frame } from './Frame';

const AGENT_ROUTES: RouteObject[] = [
  { index: true, element: <Navigate to="/requests" replace /> },
  { path: '*', Component: NotFoundPage },
];

const ADMIN_ROUTES: RouteObject[] = [
  // imports
];

export const router = createBrowserRouter(
  [
    {
      Component: Frame,
      ErrorBoundary: CrashPage,
      children: [...AGENT_ROUTES, { Component: AdminOnly, children: ADMIN_ROUTES }],
    },
  ],
  { basename: '/console' },
);
