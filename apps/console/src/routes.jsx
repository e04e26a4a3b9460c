import { AuditLogPage } from './features/audit/AuditLogPage';
import { LedgerAuditPage } from './features/audit/LedgerAuditPage';
import { DisputePage } from './features/disputes/DisputePage';
import { DisputesPage } from './features/disputes/DisputesPage';
import { MemberPage } from './features/members/MemberPage';
import { MembersPage } from './features/members/MembersPage';
import { OverviewPage } from './features/overview/OverviewPage';
import { ChargebacksPage } from './features/payments/ChargebacksPage';
import { PaymentsPage } from './features/payments/PaymentsPage';
import { ReportPage } from './features/reports/ReportPage';
import { ReportsPage } from './features/reports/ReportsPage';
import { TransactionsPage } from './features/transactions/TransactionsPage';
import { VerificationPage } from './features/verifications/VerificationPage';
import { VerificationsPage } from './features/verifications/VerificationsPage';
import { NotFoundPage, RenderErrorPage } from './layout/ErrorPages';
import { Root } from './layout/Root';

export const routes = [
  {
    element: <Root />,
    errorElement: <RenderErrorPage />,
    children: [
      { path: '/', element: <OverviewPage /> },
      { path: '/reports', element: <ReportsPage /> },
      { path: '/reports/:targetId', element: <ReportPage /> },
      { path: '/identity-checks', element: <VerificationsPage kind="identity" /> },
      { path: '/identity-checks/:requestId', element: <VerificationPage kind="identity" /> },
      { path: '/listing-checks', element: <VerificationsPage kind="listing" /> },
      { path: '/listing-checks/:requestId', element: <VerificationPage kind="listing" /> },
      { path: '/disputes', element: <DisputesPage /> },
      { path: '/disputes/:disputeId', element: <DisputePage /> },
      { path: '/payments', element: <PaymentsPage /> },
      { path: '/chargebacks', element: <ChargebacksPage /> },
      { path: '/members', element: <MembersPage /> },
      { path: '/members/:memberId/:tabName?', element: <MemberPage /> },
      { path: '/transactions', element: <TransactionsPage /> },
      { path: '/ledger-audit', element: <LedgerAuditPage /> },
      { path: '/audit-log', element: <AuditLogPage /> },
      { path: '*', element: <NotFoundPage /> },
    ],
  },
];
