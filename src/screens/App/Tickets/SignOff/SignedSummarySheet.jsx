import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { RowGroup } from '@components/molecules/RowGroup';
import { BottomSheet } from '@components/organisms/overlays/BottomSheet';
import { useStyles } from '@hooks/layout/useStyles';
import { ShareReportButton } from './ShareReportButton';
import { SignatureImage } from './SignatureImage';
import { SignerRow } from './SignerRow';
import { SummaryNote } from './Summary/SummaryNote';
import { WorkSummaryList } from './Summary/WorkSummaryList';

// A virtualized list has no height of its own. The shortest summary with its signature is about this tall.
const WINDOW_HEIGHT_FRACTION = 0.75;

export function SignedSummarySheet({ signature, onDismiss }) {
  const { t } = useTranslation('signOff');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { height: windowHeight } = useWindowDimensions();

  // The sheet would cover the viewer.
  function openPhoto(viewerParams) {
    onDismiss();
    navigation.navigate('PhotoViewer', viewerParams);
  }

  return (
    <BottomSheet
      title={t('signature.summary')}
      onDismiss={onDismiss}
      isScrollable={false}
      footer={<ShareReportButton signature={signature} />}
    >
      <View style={[styles.list, { height: windowHeight * WINDOW_HEIGHT_FRACTION }]}>
        <WorkSummaryList
          workSummary={signature.workSummary}
          renderNote={({ note }) => <SummaryNote note={note} onOpenPhoto={openPhoto} />}
          contentStyle={styles.content}
          ListFooterComponentStyle={styles.signature}
          ListFooterComponent={
            <RowGroup>
              <SignatureImage signature={signature} />
              <SignerRow signature={signature} />
            </RowGroup>
          }
        />
      </View>
    </BottomSheet>
  );
}

function createStyles({ spacing }) {
  return {
    list: { flexShrink: 1 },
    content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
    signature: { paddingTop: spacing.md },
  };
}
