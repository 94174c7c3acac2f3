import { camera } from '../../src/services/camera';

/** src/services/camera.js with the parts that differ in a browser. */
export const browserCamera = {
  ...camera,

  // expo-camera always reports canAskAgain here, but a browser never asks again after a denial.
  async getPermission() {
    const permission = await camera.getPermission();
    return { ...permission, canAskAgain: permission.status !== 'denied' };
  },

  async requestPermission() {
    const permission = await camera.requestPermission();
    const { canAskAgain } = await browserCamera.getPermission();
    return { ...permission, canAskAgain };
  },

  // A photo is a data URI, so there is no file to delete.
  async deletePhoto() {},
};
