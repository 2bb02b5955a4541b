import { Router } from 'express';
import { getDayRange, getLocalDay, VISIT_STATUSES } from '@waydesk/domain';
import { getDeskSettings } from '../../desk-settings/sql.js';
import { runPageRead } from '../common/deskWork.js';
import { listRoster } from '../team/roster.js';
import { checkDeskContent, countOpenTickets, countVisitsByStatus } from './sql.js';

export function createOverviewRoutes(context) {
  const router = Router();
  router.get('/', async (request, response) => {
    const { desk, language } = response.locals;
    const overview = await runPageRead(context, response, () => loadOverview(context, desk.id));
    const dayFormat = new Intl.DateTimeFormat(language, { dateStyle: 'full', timeZone: overview.timeZone });
    response.render('overview/overview', { ...overview, todayText: dayFormat.format(overview.nowMs) });
  });
  return router;
}

async function loadOverview(context, deskId) {
  const { pool, clock } = context;
  const nowMs = clock.now();
  const settings = await getDeskSettings(pool, deskId);
  const timeZone = settings.timeZone ?? 'UTC';
  const today = getLocalDay(nowMs, timeZone);
  const visitCounts = await countVisitsByStatus(pool, deskId, getDayRange(today, today, timeZone));
  const members = (await listRoster(context, deskId)).filter(({ removedAt }) => !removedAt);
  const phones = members.flatMap((member) => member.phones.map((phone) => ({ ...phone, owner: member })));
  const setUpSteps = listSetUpSteps({ settings, members, phones, ...(await checkDeskContent(pool, deskId)) });

  return {
    nowMs,
    timeZone,
    stepCount: setUpSteps.length,
    remainingSteps: setUpSteps.filter(({ isDone }) => !isDone),
    visitCounts: VISIT_STATUSES.map((status) => ({ status, count: visitCounts[status] ?? 0 })),
    ticketCounts: await countOpenTickets(pool, deskId),
    phoneCount: phones.length,
    stalePhones: phones.filter(({ isStale }) => isStale),
  };
}

function listSetUpSteps({ settings, members, phones, hasCustomers, hasChecklists, hasPriceItems }) {
  return [
    { name: 'settings', icon: 'gear', path: '/settings', isDone: Boolean(settings.timeZone) },
    { name: 'team', icon: 'user-plus', path: '/team/invite', isDone: members.length > 1 },
    { name: 'customers', icon: 'file-import', path: '/import', isDone: hasCustomers },
    { name: 'phone', icon: 'mobile-screen', path: '/team', isDone: phones.length > 0 },
    { name: 'checklists', icon: 'list-check', path: '/checklists', isDone: hasChecklists },
    { name: 'priceList', icon: 'tags', path: '/prices', isDone: hasPriceItems },
  ];
}
