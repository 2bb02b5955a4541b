import { useState } from 'react';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/actions/useAction';
import { useCameraPermission } from '@hooks/device/useCameraPermission';
import { useDraftCommands } from '@hooks/records/useCommentDraft';

/**
 * Adds and removes the photos of `draft`. `pickError` is why the last photo was not added. It starts as
 * `pickErrorCode`, for a photo that failed before the composer opened.
 */
export function usePhotoPicking(draft, { pickErrorCode }) {
  const { appLifecycle, logger } = useServices();
  const { saveText, pickPhotos, removePhoto } = useDraftCommands();
  const camera = useCameraPermission();
  const [pickError, setPickError] = useState(pickErrorCode ? { code: pickErrorCode } : null);
  const pickAction = useAction(pickFromSource);
  const removal = useAction(removeFromDraft);
  const restart = useAction(saveAndRestart);

  async function pickFromSource(source) {
    setPickError(null);
    try {
      await pickPhotos(draft, source);
    } catch (error) {
      logger.warn('adding a photo to a draft failed', error);
      setPickError(error);
    }
    await camera.refreshPermission();
  }

  async function removeFromDraft(photo) {
    setPickError(null);
    await removePhoto(draft, photo);
  }

  async function saveAndRestart() {
    await saveText(draft, draft);
    await appLifecycle.restartApp();
  }

  return {
    pickPhotos: pickAction.runAction,
    removePhoto: removal.runAction,
    restartApp: restart.runAction,
    isPicking: pickAction.isRunning,
    isCameraDenied: camera.isDenied,
    pickError,
  };
}
