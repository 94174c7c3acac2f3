const MISSING_PHOTO_URI = 'data:image/jpeg,';

/** Stands in for src/services/photoStore.js. Photos persist in Cache Storage and are shown through object URLs. */
export async function createBrowserPhotoStore() {
  const cache = await caches.open('photos');
  const urisByPhotoName = new Map();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    urisByPhotoName.set(request.url.split('/').at(-1), URL.createObjectURL(await response.blob()));
  }

  return {
    getUri(photoName) {
      return urisByPhotoName.get(photoName) ?? MISSING_PHOTO_URI;
    },

    async readPhoto(photoName) {
      const response = await cache.match(photoName);
      return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },

    async writePhoto(photoName, bytes) {
      const blob = new Blob([bytes], { type: 'image/jpeg' });
      await cache.put(photoName, new Response(blob));
      urisByPhotoName.set(photoName, URL.createObjectURL(blob));
    },

    async deletePhoto(photoName) {
      await cache.delete(photoName);
      urisByPhotoName.delete(photoName);
    },
  };
}
