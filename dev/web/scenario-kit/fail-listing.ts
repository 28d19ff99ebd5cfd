import { PortsideError, type Services } from '@portside/core';

/** Makes every listing of the photo library reject. */
export function failListing(services: Services): void {
  services.photoLibrary = {
    ...services.photoLibrary,
    listAssets: () => Promise.reject(new PortsideError('unknown', 'injected listing failure')),
  };
}
