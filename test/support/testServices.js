import { randomUUID } from 'node:crypto';

import { createFakePlanService } from '../../dev/fakePlanService';
import { createTestCamera } from './testCamera';
import { createTestDatabaseFile } from './testDatabase';

/** Returns in-memory stand-ins for src/services/deviceServices.js. Their functions are Jest mocks. */
export function createTestServices(overrides = {}) {
  return {
    appVersion: '1.0.0',
    languageCode: 'en',
    createId: randomUUID,
    camera: createTestCamera(),
    databaseFile: createTestDatabaseFile(),
    datePicker: { openDialog: jest.fn() },
    files: createTestFiles(),
    haptics: { playTap: jest.fn(), playSuccess: jest.fn() },
    links: {
      openInAppBrowser: jest.fn().mockResolvedValue(),
      openExternalUrl: jest.fn().mockResolvedValue(),
      openSystemSettings: jest.fn().mockResolvedValue(),
    },
    photoPicker: {
      isCameraSupported: true,
      requestCameraPermission: jest.fn().mockResolvedValue(true),
      pickPhoto: jest.fn().mockResolvedValue(null),
      getPendingPhoto: jest.fn().mockResolvedValue(null),
    },
    photoStore: createTestPhotoStore(),
    plan: createFakePlanService(),
    settings: createTestSettings(),
    wakeLock: { acquire: jest.fn(), release: jest.fn() },
    ...overrides,
  };
}

/** Builds a result of `files.pickFile`. */
export function buildPickedFile(name, bytes) {
  return { name, size: bytes.length, readBytes: async () => bytes };
}

// `sharedFiles` lists `{ fileName, bytes, mimeType }` for each file given to the share sheet.
function createTestFiles() {
  const outbox = new Map();
  const sharedFiles = [];
  return {
    sharedFiles,
    writeOutboxFile: jest.fn(async (file) => {
      const uri = `file:///cache/${encodeURIComponent(file.fileName)}`;
      outbox.set(uri, file);
      return uri;
    }),
    shareFile: jest.fn(async ({ uri, mimeType }) => {
      sharedFiles.push({ ...outbox.get(uri), mimeType });
    }),
    shareText: jest.fn().mockResolvedValue(),
    clearOutbox: jest.fn(async () => outbox.clear()),
    pickFile: jest.fn().mockResolvedValue(null),
  };
}

function createTestPhotoStore() {
  const bytesByPhotoName = new Map();
  return {
    bytesByPhotoName,
    getUri: (photoName) => `file:///documents/photos/${photoName}`,
    readPhoto: jest.fn(async (photoName) => bytesByPhotoName.get(photoName) ?? null),
    writePhoto: jest.fn(async (photoName, bytes) => {
      bytesByPhotoName.set(photoName, bytes);
    }),
    deletePhoto: jest.fn(async (photoName) => {
      bytesByPhotoName.delete(photoName);
    }),
  };
}

function createTestSettings() {
  const values = new Map();
  return {
    getValue: async (key) => values.get(key) ?? null,
    setValue: async (key, value) => {
      values.set(key, value);
    },
  };
}
