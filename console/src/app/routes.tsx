import { createBrowserRouter, Navigate, type RouteObject } from 'react-router';
import { AccountsPage } from './AccountsPage';
import { AuditPage } from './AuditPage';
import { BatchesPage } from './BatchesPage';
import { BatchPage } from './BatchPage';
import { ChatsPage } from './ChatsPage';
import { CrashPage, NotFoundPage } from './FaultPages';
import { AdminOnly, Frame } from './Frame';
import { ImportsPage } from './ImportsPage';
import { MemberPage } from './MemberPage';
import { MembersPage } from './MembersPage';
import { QueuePage } from './QueuePage';
import { ReviewPage } from './ReviewPage';

const AGENT_ROUTES: RouteObject[] = [
  { index: true, element: <Navigate to="/requests" replace /> },
  { path: 'requests', Component: QueuePage },
  { path: 'requests/:id', Component: ReviewPage },
  { path: 'batches', Component: BatchesPage },
  { path: 'batches/:id', Component: BatchPage },
  { path: 'chats/:id?', Component: ChatsPage },
  { path: 'members', Component: MembersPage },
  { path: 'members/:id', Component: MemberPage },
  { path: '*', Component: NotFoundPage },
];

const ADMIN_ROUTES: RouteObject[] = [
  { path: 'imports', Component: ImportsPage },
  { path: 'accounts', Component: AccountsPage },
  { path: 'audit', Component: AuditPage },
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
