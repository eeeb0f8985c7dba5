import { createBrowserRouter } from 'react-router';

import { PasswordPage } from './pages/Access/PasswordPage';
import { AdminsPage } from './pages/Admins/AdminsPage';
import { ApplicationPage } from './pages/Applications/ApplicationPage';
import { ApplicationsPage } from './pages/Applications/ApplicationsPage';
import { AuditLogPage } from './pages/AuditLog/AuditLogPage';
import { CilsPage } from './pages/Cils/CilsPage';
import { DealPage } from './pages/Deals/DealPage';
import { DealsPage } from './pages/Deals/DealsPage';
import { PayoutsPage } from './pages/Deals/PayoutsPage';
import { DevelopersPage } from './pages/Developers/DevelopersPage';
import { LeadsPage } from './pages/Leads/LeadsPage';
import { MemberPage } from './pages/Members/MemberPage';
import { MembersPage } from './pages/Members/MembersPage';
import { OffersPage } from './pages/Offers/OffersPage';
import { OverviewPage } from './pages/Overview/OverviewPage';
import { ProjectPage } from './pages/Projects/ProjectPage';
import { ProjectsPage } from './pages/Projects/ProjectsPage';
import { ImportPage } from './pages/Sheets/Import/ImportPage';
import { SheetsPage } from './pages/Sheets/SheetsPage';
import { SourcePage } from './pages/Sheets/SourcePage';
import { VisitSlotPage } from './pages/Visits/VisitSlotPage';
import { VisitsPage } from './pages/Visits/VisitsPage';
import { NotFoundPage, UnexpectedErrorPage } from './shell/ErrorPages';
import { SessionGate } from './shell/SessionGate';

export const router = createBrowserRouter(
  [
    { path: 'password', Component: PasswordPage, ErrorBoundary: UnexpectedErrorPage },
    {
      Component: SessionGate,
      ErrorBoundary: UnexpectedErrorPage,
      children: [
        { index: true, Component: OverviewPage },
        { path: 'applications', Component: ApplicationsPage },
        { path: 'applications/:id', Component: ApplicationPage },
        { path: 'cils', Component: CilsPage },
        { path: 'payouts', Component: PayoutsPage },
        { path: 'sheets', Component: SheetsPage },
        { path: 'sheets/:id', Component: SourcePage },
        { path: 'sheets/imports/:id', Component: ImportPage },
        { path: 'developers', Component: DevelopersPage },
        { path: 'projects', Component: ProjectsPage },
        { path: 'projects/:id/:tab?', Component: ProjectPage },
        { path: 'visits', Component: VisitsPage },
        { path: 'visits/:id', Component: VisitSlotPage },
        { path: 'members', Component: MembersPage },
        { path: 'members/:id', Component: MemberPage },
        { path: 'leads', Component: LeadsPage },
        { path: 'deals', Component: DealsPage },
        { path: 'deals/:id', Component: DealPage },
        { path: 'offers', Component: OffersPage },
        { path: 'admins', Component: AdminsPage },
        { path: 'audit-log', Component: AuditLogPage },
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
