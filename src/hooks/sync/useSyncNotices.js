import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@context/WorkspaceContext';
import { getChangeSubject } from '@repositories/changeSubjectRepository';
import { isUserWork } from '@sync/operation';
import { showToast } from '../actions/toast';
import { useChangeFormatters } from '../formatting/useChangeFormatters';

/** Shows refusals and full storage as toasts. They wait while a customer holds the phone to sign. */
export function useSyncNotices() {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const buildToast = useToastBuilder();
  const showNotice = useEffectEvent(async (notice) => {
    try {
      const toast = await buildToast(notice);
      if (toast) showToast(toast);
    } catch (error) {
      // Notices are informational, so one whose record cannot be read is dropped.
      workspace.services.logger.warn('building a sync notice failed', error);
    }
  });

  useEffect(() => {
    let heldNotices = [];

    function showHeldNotices() {
      if (navigation.getState().routes.some(({ name }) => name === 'SignOff')) return;
      heldNotices.forEach((notice) => showNotice(notice));
      heldNotices = [];
    }

    const unsubscribeFromNotices = workspace.sync.subscribeToNotices((notice) => {
      heldNotices.push(notice);
      showHeldNotices();
    });
    const unsubscribeFromNavigation = navigation.addListener('state', showHeldNotices);
    return () => {
      unsubscribeFromNotices();
      unsubscribeFromNavigation();
    };
  }, [navigation, workspace]);
}

function useToastBuilder() {
  const { t } = useTranslation('sync');
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { formatChangeTitle } = useChangeFormatters();

  return async function buildToast({ type, operation }) {
    const onPress = () => navigation.navigate('Sync');
    if (type === 'storage_full') {
      return { type: 'info', title: t('storageFull.title'), message: t('storageFull.toast'), onPress };
    }
    if (!isUserWork(operation)) return null;
    const message = formatChangeTitle(operation, await getChangeSubject(workspace, operation));
    return { type: 'error', title: t('notice.failed'), message, onPress };
  };
}
