import { Directory, File, Paths } from 'expo-file-system';

const PHOTO_DIRECTORY_NAME = 'photos';

function getPhotoFile(photoName) {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, photoName);
}

/** JPEG files named `<uuid>.jpg`. Rows store the name alone, because the iOS container path can change. */
export const photoStore = {
  getUri(photoName) {
    return getPhotoFile(photoName).uri;
  },

  /** Resolves with null when the file is missing. */
  async readPhoto(photoName) {
    const file = getPhotoFile(photoName);
    return file.exists ? file.bytes() : null;
  },

  async writePhoto(photoName, bytes) {
    new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({ idempotent: true });
    getPhotoFile(photoName).write(bytes);
  },

  async deletePhoto(photoName) {
    const file = getPhotoFile(photoName);
    if (file.exists) file.delete();
  },
};
