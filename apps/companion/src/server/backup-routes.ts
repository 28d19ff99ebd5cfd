import {
  declarationParamsSchema,
  declareAssetRequestSchema,
  declareBatchRequestSchema,
  directoryQuerySchema,
  fileParamsSchema,
  findDuplicatesRequestSchema,
  RefusalError,
  ROUTES,
  statusQuerySchema,
  verifyAssetsRequestSchema,
  type StatusResponse,
} from '@portside/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { PhoneSummary } from '../state';
import { describeComputer, type ServerScope } from './server-scope';

const BATCH_OPTIONS = { bodyLimit: 16_000_000 };

const getPhone = (request: FastifyRequest) => request.getDecorator<PhoneSummary>('phone');

/** The routes that need a key. It is checked before any of the body is read. */
export function addBackupRoutes(routes: FastifyInstance, scope: ServerScope): void {
  const { phones, storage, receiver } = scope;

  routes.decorateRequest('phone', null);
  routes.addHook('onRequest', async (request) => {
    const phone = phones.authenticatePhone(request.headers.authorization);
    if (!phone) throw new RefusalError('notPaired', 'Authorization has no key of a paired phone');
    request.setDecorator('phone', phone);
  });

  routes.delete(ROUTES.unpair, async (request) => {
    await phones.removePhone(getPhone(request).id);
    return {};
  });

  routes.get(ROUTES.status, async (request): Promise<StatusResponse> => {
    const { checkLayout } = statusQuerySchema.parse(request.query);
    const { connectionId, archive } = await storage.refreshConnection();
    if (checkLayout) await archive.assertMediaDirectoryUsable();
    const { freeBytes, clusterBytes, maxFileBytes } = await storage.volume.getInfo();
    const capacity = { freeBytes, clusterBytes, maxFileBytes, writeBlocker: archive.writeBlocker };
    return { ...describeComputer(scope), connectionId, ...capacity };
  });

  routes.post(ROUTES.assets, (request) =>
    receiver.declareAsset(getPhone(request), declareAssetRequestSchema.parse(request.body)),
  );

  routes.post(ROUTES.declareBatch, async (request) => {
    const { assets } = declareBatchRequestSchema.parse(request.body);
    return { statuses: await receiver.declareBatch(getPhone(request), assets) };
  });

  routes.get(`${ROUTES.assets}/:declarationId`, (request) => {
    const { declarationId } = declarationParamsSchema.parse(request.params);
    return receiver.getAssetStatus(getPhone(request), declarationId);
  });

  routes.register(async (uploadRoutes) => {
    // Whatever its content type, the body stays an unread stream.
    uploadRoutes.removeAllContentTypeParsers();
    uploadRoutes.addContentTypeParser('*', (_request, _body, done) => done(null));
    uploadRoutes.put(`${ROUTES.files}/:hash`, (request) =>
      receiver.receiveFile(getPhone(request), {
        ...fileParamsSchema.parse(request.params),
        ...declarationParamsSchema.parse(request.query),
        headers: request.headers,
        body: request.raw,
      }),
    );
  });

  routes.get(`${ROUTES.files}/:hash`, (request) =>
    storage.acknowledgeFile(fileParamsSchema.parse(request.params).hash),
  );

  routes.post(ROUTES.findDuplicates, BATCH_OPTIONS, async (request) => {
    const { assets } = findDuplicatesRequestSchema.parse(request.body);
    const manifest = await storage.getArchive().loadManifest();
    const candidates = assets.filter(({ filename, byteSize }) =>
      manifest.hasSimilarPrimary(filename, byteSize),
    );
    return { assetIds: candidates.map(({ assetId }) => assetId) };
  });

  routes.post(ROUTES.verifyAssets, BATCH_OPTIONS, async (request) => {
    const { assets } = verifyAssetsRequestSchema.parse(request.body);
    return { assetIds: await storage.getArchive().verifyAssets(getPhone(request).id, assets) };
  });

  routes.get(ROUTES.listDirectory, async (request) => {
    const entries = await storage
      .getArchive()
      .listFiles(directoryQuerySchema.parse(request.query).path);
    return { files: entries.map(({ name, byteSize }) => ({ name, byteSize })) };
  });

  routes.post(ROUTES.updateChecksums, async () => {
    await storage.getArchive().updateChecksums();
    return {};
  });
}
