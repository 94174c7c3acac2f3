import { createBrowserPhotoStore } from './browserPhotoStore';
import { browserCamera } from './browserCamera';
import { createBrowserDatabaseFile } from './browserDatabaseFile';
import { browserDatePicker } from './browserDatePicker';
import { browserFiles } from './browserFiles';
import { browserPhotoPicker } from './browserPhotoPicker';
import { consumeUrlOptions } from './urlOptions';

// Makes the page behave like a phone: Korean wraps between words as on iOS, and scroll bars take no width.
const PAGE_STYLE = `
  body { word-break: keep-all; -webkit-tap-highlight-color: transparent; }
  * { scrollbar-width: none; }`;

/** Loads what the app's native libraries need in a browser. Resolves with the options of `createDevApp`. */
export async function prepareBrowser() {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PAGE_STYLE }));
  const [photoStore] = await Promise.all([createBrowserPhotoStore(), loadCanvasKit(), configureQrDecoder()]);
  const { databaseErrorCode, ...urlOptions } = consumeUrlOptions();
  const standIns = {
    camera: browserCamera,
    databaseFile: createBrowserDatabaseFile(databaseErrorCode),
    datePicker: browserDatePicker,
    files: browserFiles,
    haptics: { playTap() {}, playSuccess() {} },
    photoPicker: browserPhotoPicker,
    photoStore,
    wakeLock: { acquire() {}, release() {} },
  };
  return { standIns, ...urlOptions };
}

// Skia's own loader cannot be imported here, because it breaks the phone bundle of this entry.
async function loadCanvasKit() {
  await new Promise((onload, onerror) => {
    document.head.append(Object.assign(document.createElement('script'), { src: '/canvaskit.js', onload, onerror }));
  });
  globalThis.CanvasKit = await globalThis.CanvasKitInit({ locateFile: (fileName) => `/${fileName}` });
}

// expo-camera otherwise downloads its decoder from a CDN.
async function configureQrDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: (fileName) => `/${fileName}` } });
}
