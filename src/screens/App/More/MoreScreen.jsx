import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faLanguage } from '@fortawesome/free-solid-svg-icons/faLanguage';
import { faRuler } from '@fortawesome/free-solid-svg-icons/faRuler';
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { Screen } from '@components/organisms/Screen';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { useServices } from '@context/ServicesContext';
import { useSyncNow } from '@hooks/sync/useSyncStatus';
import { AccountRows } from './AccountRows';
import { DeskRow } from './DeskRow';
import { LocationCard } from './LocationCard';
import { PreferenceRow } from './PreferenceRow';
import { ProfileCard } from './ProfileCard';
import { ReminderCard } from './ReminderCard';
import { SyncRow } from './SyncRow';
import { useWorkLogPrefetch } from './WorkLog/useWorkLogPrefetch';

export function MoreScreen({ navigation }) {
  const { t } = useTranslation('more');
  const { appInfo } = useServices();
  const syncNow = useSyncNow();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  useWorkLogPrefetch();

  return (
    <Screen variant="tab" title={t('tabs.more')}>
      <ScrollBody ref={scrollRef} onRefresh={syncNow}>
        <ProfileCard />
        <RowGroup>
          <DeskRow onPress={() => navigation.navigate('Team')} />
          <ListRow
            leading={<IconTile icon={faClock} />}
            title={t('workLog.title')}
            subtitle={t('workLog.subtitle')}
            onPress={() => navigation.navigate('WorkLog')}
          />
          <SyncRow onPress={() => navigation.navigate('Sync')} />
        </RowGroup>

        <SectionHeader title={t('location.title')} />
        <LocationCard />

        <SectionHeader title={t('preferences.title')} />
        <ReminderCard />
        <RowGroup>
          <PreferenceRow name="appearance" icon={faCircleHalfStroke} values={['system', 'light', 'dark']} />
          <PreferenceRow name="language" icon={faLanguage} values={['system', 'en', 'es']} />
          <PreferenceRow name="distanceUnit" icon={faRuler} values={['automatic', 'km', 'mi']} />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={faCircleInfo}
            title={t('about.title')}
            subtitle={t('about.summary', { version: appInfo.version })}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>

        <SectionHeader title={t('account')} />
        <AccountRows />
      </ScrollBody>
    </Screen>
  );
}
