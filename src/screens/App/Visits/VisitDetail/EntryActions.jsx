import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CommentDraftCard } from '@components/organisms/comments/CommentDraftCard';
import { CostSheet } from '@components/organisms/entries/CostSheet';
import { TimeEntrySheet } from '@components/organisms/entries/TimeEntrySheet';
import { useStyles } from '@hooks/layout/useStyles';
import { ActionTile } from './ActionTile';
import { useQuickPhoto } from './useQuickPhoto';

/** The ways to add an entry to the visit, and the user's unposted comment. */
export function EntryActions({ visit }) {
  const { t } = useTranslation('visitDetail');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const quickPhoto = useQuickPhoto(visit);
  const [openSheet, setOpenSheet] = useState(null);
  const visitId = visit.id;

  function closeSheet() {
    setOpenSheet(null);
  }

  return (
    <>
      <View style={styles.tiles}>
        <ActionTile
          icon={faCamera}
          label={t('entries.photo')}
          aria-label={t('entries.addPhoto')}
          isLoading={quickPhoto.isRunning}
          onPress={quickPhoto.runAction}
        />
        <ActionTile
          icon={faComment}
          label={t('entries.addComment')}
          onPress={() => navigation.navigate('CommentComposer', { visitId })}
        />
        <ActionTile
          icon={faReceipt}
          label={t('entries.cost')}
          aria-label={t('entries.addCost')}
          onPress={() => setOpenSheet('cost')}
        />
        <ActionTile
          icon={faClock}
          label={t('entries.time')}
          aria-label={t('entries.addTime')}
          onPress={() => setOpenSheet('time')}
        />
      </View>
      <CommentDraftCard parent={{ visitId }} />
      {openSheet === 'time' && <TimeEntrySheet visitId={visitId} onDismiss={closeSheet} />}
      {openSheet === 'cost' && <CostSheet visitId={visitId} onDismiss={closeSheet} />}
    </>
  );
}

function createStyles({ spacing }) {
  return { tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } };
}
