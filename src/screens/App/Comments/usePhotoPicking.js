import { useState } from 'react';
import { useAction } from '@hooks/useAction';
import { useCameraPermission } from '@hooks/useCameraPermission';
import { useDraftCommands } from '@hooks/useCommentDraft';

/** Adds and removes the photos of `draft`. `pickError` is why the last photo was refused. */
export function usePhotoPicking(draft) {
  const { pickPhotos, removePhoto } = useDraftCommands();
  const camera = useCameraPermission();
  const [pickError, setPickError] = useState(null);
  const picking = useAction(pickFromSource);
  const removal = useAction(removeFromDraft);

  async function pickFromSource(source) {
    setPickError(null);
    try {
      await pickPhotos(draft, source);
    } catch (error) {
      setPickError(error);
    }
    await camera.refreshPermission();
  }

  async function removeFromDraft(photo) {
    setPickError(null);
    await removePhoto(draft, photo);
  }

  return {
    pickPhotos: picking.run,
    removePhoto: removal.run,
    isPicking: picking.isRunning,
    isCameraDenied: camera.isDenied,
    pickError,
  };
}
