import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { camera } from './camera';
import { databaseFile } from './databaseFile';
import { datePicker } from './datePicker';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { photoPicker } from './photoPicker';
import { photoStore } from './photoStore';
import { createDevicePlanService } from './planService';
import { settings } from './settings';
import { wakeLock } from './wakeLock';

/** Returns the `services` prop of App, backed by the phone. */
export function createDeviceServices() {
  return {
    appVersion: nativeApplicationVersion,
    languageCode: getLocales()[0].languageCode,
    createId: randomUUID,
    camera,
    databaseFile,
    datePicker,
    files,
    haptics,
    links,
    photoPicker,
    photoStore,
    plan: createDevicePlanService(),
    settings,
    wakeLock,
  };
}
