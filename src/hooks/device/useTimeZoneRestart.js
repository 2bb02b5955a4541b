import { faEarthAmericas } from '@fortawesome/free-solid-svg-icons/faEarthAmericas';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmContext';
import { useServices } from '@context/ServicesContext';
import { useAction } from '../actions/useAction';

/**
 * Offers a restart after the phone has changed its time zone. Hermes caches the zone, and React Native never resets
 * that cache. It asks only while the calling screen is in front, so that a restart closes no form.
 */
export function useTimeZoneRestart() {
  const { t } = useTranslation();
  const { appLifecycle } = useServices();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const offer = useAction(offerRestart);
  const checkTimeZone = useEffectEvent(() => {
    if (navigation.isFocused() && appLifecycle.isActive() && appLifecycle.hasTimeZoneChanged()) offer.runAction();
  });

  async function offerRestart() {
    const isAccepted = await confirm({
      icon: faEarthAmericas,
      title: t('timeZone.title'),
      message: t('timeZone.message'),
      confirmLabel: t('timeZone.restart'),
      cancelLabel: t('timeZone.later'),
    });
    if (isAccepted) await appLifecycle.restartApp();
  }

  useEffect(() => {
    const subscriptions = [
      appLifecycle.subscribe(() => checkTimeZone()),
      navigation.addListener('focus', () => checkTimeZone()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [appLifecycle, navigation]);
}
