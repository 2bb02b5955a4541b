import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/actions/useAction';
import { useDraftCommands } from '@hooks/records/useCommentDraft';
import { useTicketContent } from '@hooks/records/useTickets';
import { useRecord } from '@hooks/records/useWorkspaceQuery';

/** Opens the camera, and then the composer with the photo and a caption, or with the reason why there is no photo. */
export function useQuickPhoto({ id: visitId, ticketId, customerId }) {
  const { t } = useTranslation('visitDetail');
  const navigation = useNavigation();
  const { logger } = useServices();
  const { data: ticket } = useTicketContent(ticketId);
  const { data: customer } = useRecord('customers', customerId);
  const { takeCaptionedPhoto } = useDraftCommands();

  async function takePhoto() {
    const caption = t('entries.caption', { subject: ticket?.title ?? customer?.name ?? t('words.visit') });
    try {
      const status = await takeCaptionedPhoto({ ticketId: null, visitId }, caption);
      if (status !== 'cancelled') navigation.navigate('CommentComposer', { visitId });
    } catch (error) {
      logger.warn('taking a photo for a visit failed', error);
      navigation.navigate('CommentComposer', { visitId, pickErrorCode: error.code ?? 'unknown' });
    }
  }

  return useAction(takePhoto);
}
