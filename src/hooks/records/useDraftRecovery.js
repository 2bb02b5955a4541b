import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useWorkspace } from '@context/WorkspaceContext';
import { findInterruptedDraftParent, recoverPickedPhotos } from '@repositories/comments/draftPhotoRepository';
import { useAction } from '../actions/useAction';

/**
 * Android can terminate the app while the camera is open. At the next launch this reopens the draft, with the photo or
 * with a notice that it is lost.
 */
export function useDraftRecovery() {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const recovery = useAction(reopenInterruptedDraft);
  const startRecovery = useEffectEvent(recovery.runAction);

  async function reopenInterruptedDraft() {
    const parent = await findInterruptedDraftParent(workspace);
    if (!parent) return;
    let recoveredCount = 0;
    try {
      recoveredCount = await recoverPickedPhotos(workspace, parent);
    } finally {
      navigation.navigate('CommentComposer', { ...parent, pickErrorCode: recoveredCount === 0 ? 'photo_lost' : null });
    }
  }

  useEffect(() => {
    startRecovery();
  }, []);
}
