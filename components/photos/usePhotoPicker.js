import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, Linking } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { useFeedback } from '../../context/FeedbackContext';
import { formatCount } from '../../domain/format';
import { pickPhotos, recoverPendingPhotos } from '../../services/photos.service';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

/**
 * Returns `{ open(maxCount), isBusy, sheet }`; the caller renders `sheet`. `onPicked(photos)` gets
 * photos that are stored on the phone but not queued. `target` names the caller, so that it also
 * gets a photo that was taken while Android had destroyed the app.
 */
export function usePhotoPicker({ target, onPicked }) {
  const account = useAccount();
  const { showToast, showError } = useFeedback();
  const [request, setRequest] = useState(null);
  const [isBusy, setIsBusy] = useState(false);

  // Picking outlasts renders, and the result must reach the latest callback.
  const onPickedRef = useRef(onPicked);
  useEffect(() => {
    onPickedRef.current = onPicked;
  });

  function handleResult({ photos, failureCount }) {
    if (photos.length > 0) onPickedRef.current(photos);
    if (failureCount > 0) {
      showToast(`Couldn’t add ${formatCount(failureCount, 'file')}. Choose a different photo.`);
    }
  }

  const recoverPhotos = useEffectEvent(() =>
    recoverPendingPhotos(account, target).then(handleResult, showError),
  );
  useEffect(() => {
    recoverPhotos();
  }, [target]);

  async function pickFrom(source) {
    try {
      if (source === 'camera' && !(await account.device.camera.requestPermission())) {
        setRequest({ ...request, isCameraDenied: true });
        return;
      }
      setRequest(null);
      setIsBusy(true);
      handleResult(await pickPhotos(account, { source, target, maxCount: request.maxCount }));
    } catch (error) {
      showError(error);
    } finally {
      setIsBusy(false);
    }
  }

  function open(maxCount = 1) {
    Keyboard.dismiss();
    setRequest({ maxCount, isCameraDenied: false });
  }

  const sheet = request && (
    <PhotoSourceSheet
      isCameraDenied={request.isCameraDenied}
      onPick={pickFrom}
      onClose={() => setRequest(null)}
    />
  );
  return { open, isBusy, sheet };
}

function PhotoSourceSheet({ isCameraDenied, onPick, onClose }) {
  return (
    <Sheet title="Add a photo" onClose={onClose}>
      {isCameraDenied ? (
        <Banner
          color="warning"
          message="Dutyline isn’t allowed to use the camera. You can pick a photo from your library instead."
          actionLabel="Settings"
          onAction={() => Linking.openSettings()}
        />
      ) : (
        <Button icon="camera-outline" label="Take a photo" onPress={() => onPick('camera')} />
      )}
      <Button
        variant={isCameraDenied ? 'primary' : 'outline'}
        icon="images-outline"
        label="Choose from library"
        onPress={() => onPick('library')}
      />
    </Sheet>
  );
}
