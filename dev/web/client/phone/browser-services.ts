import type {
  BackgroundExecution,
  DriveAccess,
  MountedVolume,
  Services,
  Unsubscribe,
} from '@portside/core';
import type { Remote } from '../../rpc/channel';
import { convertToBrowserUri, convertToFileUri, THUMBNAILS_PATH } from '../../rpc/routes';
import { connectViewfinder } from '../Viewfinder';

type RemoteServices = Remote<Services>;

function adaptSubscription<Parameters extends unknown[]>(
  subscribe: (...parameters: Parameters) => Promise<Unsubscribe>,
): (...parameters: Parameters) => Unsubscribe {
  return (...parameters) => {
    const subscription = subscribe(...parameters);
    return () => void subscription.then((unsubscribe) => unsubscribe());
  };
}

function adaptDriveAccess(remote: RemoteServices['driveAccess']): DriveAccess {
  return {
    ...remote,
    subscribe: adaptSubscription(remote.subscribe),
    async openVolume(bookmarks) {
      const volume = (await remote.openVolume(bookmarks)) as Remote<MountedVolume> | null;
      if (!volume) return null;
      const rootUri = convertToBrowserUri(await volume.getFileUri('')).replace(/\/$/, '');
      const getFileUri = (path: string) =>
        [rootUri, ...path.split('/').map(encodeURIComponent)].join('/');
      return { ...volume, getFileUri };
    },
  };
}

function adaptBackground(remote: RemoteServices['background']): BackgroundExecution {
  return {
    ...remote,
    setWakeHandler: adaptSubscription(remote.setWakeHandler),
    beginActivity(options) {
      const activity = remote.beginActivity(options);
      return {
        reportProgress: (fraction) => void activity.then((it) => it.reportProgress(fraction)),
        end: (isSuccess) => void activity.then((it) => it.end(isSuccess)),
      };
    },
  };
}

async function adaptLifecycle(remote: RemoteServices['lifecycle']): Promise<Services['lifecycle']> {
  let currentState = await remote.getState();
  // Subscribed before the app, so that `getState` is current in the app's listeners.
  await remote.subscribe((state) => {
    currentState = state;
  });
  return {
    ...remote,
    getState: () => currentState,
    subscribe: adaptSubscription(remote.subscribe),
  };
}

/** Restores what the channel cannot carry: synchronous results, and URIs that a browser loads. */
export async function createBrowserServices(remote: RemoteServices): Promise<Services> {
  const { photoLibrary, battery, discovery, sharing, mediaInspector, camera } = remote;
  return {
    ...remote,
    driveAccess: adaptDriveAccess(remote.driveAccess),
    background: adaptBackground(remote.background),
    lifecycle: await adaptLifecycle(remote.lifecycle),
    battery: { ...battery, subscribe: adaptSubscription(battery.subscribe) },
    discovery: { ...discovery, browse: adaptSubscription(discovery.browse) },
    photoLibrary: {
      ...photoLibrary,
      subscribe: adaptSubscription(photoLibrary.subscribe),
      getThumbnailUri: (assetId) => `${THUMBNAILS_PATH}/${encodeURIComponent(assetId)}`,
      importAsset: ({ resources, metadata }) =>
        photoLibrary.importAsset({
          metadata,
          resources: resources.map((resource) => ({
            ...resource,
            fileUri: convertToFileUri(resource.fileUri),
          })),
        }),
    },
    sharing: { shareFiles: (uris) => sharing.shareFiles(uris.map(convertToFileUri)) },
    mediaInspector: {
      getPlayableDuration: (uri) => mediaInspector.getPlayableDuration(convertToFileUri(uri)),
      async createThumbnail(request) {
        const fileUri = convertToFileUri(request.fileUri);
        const thumbnail = await mediaInspector.createThumbnail({ ...request, fileUri });
        return { ...thumbnail, uri: convertToBrowserUri(thumbnail.uri) };
      },
    },
    camera: connectViewfinder({
      ...camera,
      takePhoto: (uri) => camera.takePhoto(convertToFileUri(uri)),
      startRecording: (uri, maxFileBytes) =>
        camera.startRecording(convertToFileUri(uri), maxFileBytes),
    }),
    logError: (error) => console.info('The app logged an error:', error),
  };
}
