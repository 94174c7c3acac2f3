import { listDecodedCodes } from '../domain/pickupCode';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';

const PHOTO_OPTIONS = { quality: 0.8 };
// On Android, taking a photo and decoding one can each stay pending forever.
const STEP_TIMEOUT_MS = 8_000;

/**
 * Takes a photo with the mounted `cameraView`, decodes it with the `camera` service and deletes it.
 * Resolves with the distinct codes in the photo, or with none after a failure or a timeout.
 */
export async function captureQrCodes(camera, cameraView) {
  const pendingPhoto = cameraView.takePictureAsync(PHOTO_OPTIONS);
  try {
    const photo = await rejectAfterTimeout(pendingPhoto, STEP_TIMEOUT_MS);
    return listDecodedCodes(await rejectAfterTimeout(camera.decodePhoto(photo.uri), STEP_TIMEOUT_MS));
  } catch (error) {
    console.warn('Capturing QR codes failed', error);
    return [];
  } finally {
    deletePendingPhoto(camera, pendingPhoto);
  }
}

// Takes the promise, so that a photo that arrives after the timeout is deleted too.
async function deletePendingPhoto(camera, pendingPhoto) {
  const [{ value: photo }] = await Promise.allSettled([pendingPhoto]);
  if (photo) camera.deletePhoto(photo.uri).catch((error) => console.warn('Deleting the QR photo failed', error));
}
