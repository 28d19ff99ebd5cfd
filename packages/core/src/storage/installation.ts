import { v4 as createUuid } from 'uuid';
import type { Services } from '../devices';

const INSTALLATION_ID_KEY = 'installationId';

/**
 * Names this phone in manifests. It is in the keychain because it has the lifetime of an `assetId`:
 * it outlives a reinstall and Reset app data, and does not move to another phone.
 */
export async function loadInstallationId({ secrets, logError }: Services): Promise<string> {
  const storedId = await secrets.getSecret(INSTALLATION_ID_KEY);
  if (storedId !== null) return storedId;
  const installationId = createUuid();
  // A full phone must still be able to back up. Its next launch finds the copies by content.
  await secrets.setSecret(INSTALLATION_ID_KEY, installationId).catch(logError);
  return installationId;
}
