import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { useSession } from '@context/SessionContext';
import { createChangeFormatters } from '@formatters/display/changeFormatters';
import { buildUnsentWorkItems } from '@formatters/display/unsentWorkItems';
import { buildUnsentWorkReport } from '@formatters/reports/unsentWorkReport';
import {
  deleteUnsentWork,
  listDesksWithUnsentWork,
  readImageDataUris,
  readUnsentWork,
} from '@session/unsentWorkRepository';
import { getPaperSize } from '@waydesk/domain';
import { useRegionCode } from '../device/useRegionCode';
import { useFormatters } from '../formatting/useFormatters';

/** Returns the desks, apart from the open one, that the signed-in user left on this phone with unsent work. */
export function useDesksWithUnsentWork() {
  const services = useServices();
  const { user, desk: openDesk } = useSession();
  const { data: desks = [] } = useQuery({
    queryKey: ['unsent-work', user.id],
    queryFn: () => listDesksWithUnsentWork(services, user.id),
    staleTime: 0,
  });
  return desks.filter(({ id }) => id !== openDesk?.id);
}

/** The signed-in user's unsent work for `desk`, which is not open. `items` is empty while loading. */
export function useClosedDeskWork(desk) {
  const { t } = useTranslation('auth');
  const { t: translateSync } = useTranslation('sync');
  const formatters = useFormatters();
  const paperSize = getPaperSize(useRegionCode());
  const services = useServices();
  const { user } = useSession();
  const queryClient = useQueryClient();
  const scope = { userId: user.id, deskId: desk.id };
  const { data, isError, refetch } = useQuery({
    queryKey: ['unsent-work', user.id, desk.id],
    queryFn: () => readUnsentWork(services, scope),
    staleTime: 0,
  });
  const { currency } = desk;
  const changeFormatters = createChangeFormatters({ t: translateSync, formatters, currency });
  const items = data ? buildUnsentWorkItems(data, { t, formatters, changeFormatters, currency }) : [];

  async function shareItems() {
    const files = items.flatMap((item) => item.files);
    const imageUris = await readImageDataUris(services, files);
    const report = buildUnsentWorkReport({ t, user, desk, items, imageUris });
    await services.documentSharing.sharePdf({ ...report, paperSize });
  }

  async function deleteItems() {
    await deleteUnsentWork(services, scope);
    await queryClient.invalidateQueries({ queryKey: ['unsent-work', user.id] });
  }

  return { items, isError, refetch, shareItems, deleteItems };
}
