import { listOpenAlerts } from '../../alerts/alertRepository.js';
import { buildList } from '../../http/pagination.js';

// A badge counts one short page of its queue, so its cost does not grow with the queue.
const BADGE_PAGE = { limit: 20 };

/** Creates a function that lists the sidebar sections of a staff member, with their queue lengths. */
export function createNavigationLoader({ pool, services: { support, verification, wallet } }) {
  const agentSection = {
    title: 'Support',
    links: [
      {
        path: '/console/requests',
        label: 'Inbox',
        icon: 'Inbox',
        listQueue: () => support.listRequestsByStatus({ status: 'open', ...BADGE_PAGE }),
      },
      {
        path: '/console/verifications',
        label: 'Verifications',
        icon: 'ScanFace',
        listQueue: () => verification.listPendingVerifications(BADGE_PAGE),
      },
      { path: '/console/traders', label: 'Traders', icon: 'UsersRound' },
    ],
  };
  const adminSection = {
    title: 'Admin',
    links: [
      {
        path: '/console/withdrawals',
        label: 'Withdrawals',
        icon: 'ArrowUpFromLine',
        listQueue: () => wallet.listWithdrawalsInReview(BADGE_PAGE),
      },
      {
        path: '/console/deposits',
        label: 'Held deposits',
        icon: 'ArrowDownToLine',
        listQueue: () => wallet.listHeldDeposits(BADGE_PAGE),
      },
      { path: '/console/markets', label: 'Markets', icon: 'ChartCandlestick' },
      { path: '/console/treasury', label: 'Treasury', icon: 'Landmark' },
      {
        path: '/console/solvency',
        label: 'Solvency',
        icon: 'Scale',
        listQueue: async () => buildList(await listOpenAlerts(pool)),
      },
      { path: '/console/audit', label: 'Audit log', icon: 'ScrollText' },
    ],
  };

  async function loadLink({ listQueue, ...link }, currentUrl) {
    const queue = await listQueue?.();
    const badge = queue?.items.length
      ? `${queue.items.length}${queue.nextCursor ? '+' : ''}`
      : null;
    return { ...link, badge, isCurrent: currentUrl.startsWith(link.path) };
  }

  const loadSection = async ({ title, links }, currentUrl) => ({
    title,
    links: await Promise.all(links.map((link) => loadLink(link, currentUrl))),
  });

  return function loadNavigation(staff, currentUrl) {
    const sections = staff.role === 'admin' ? [agentSection, adminSection] : [agentSection];
    return Promise.all(sections.map((section) => loadSection(section, currentUrl)));
  };
}
