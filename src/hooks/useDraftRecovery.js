import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { findInterruptedDraftParent, recoverPickedPhotos } from '@repositories/draftPhotoRepository';

import { useAction } from './useAction';
import { useWorkspace } from '@context/WorkspaceContext';

/** Android can terminate the app while the camera is open. At the next launch this reopens the draft, with the photo. */
export function useDraftRecovery() {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const recovery = useAction(reopenInterruptedDraft);
  const startRecovery = useEffectEvent(recovery.run);

  async function reopenInterruptedDraft() {
    const parent = await findInterruptedDraftParent(workspace);
    if (!parent) return;
    try {
      await recoverPickedPhotos(workspace, parent);
    } finally {
      navigation.navigate('CommentComposer', parent);
    }
  }

  useEffect(() => {
    startRecovery();
  }, []);
}
