import type { AssetSummary } from '@portside/core';
import type { Command } from 'commander';
import type { FakePhone } from '../../fakes';
import { openPhone } from '../harness';
import { createPhoneCommand, type PhoneOptions } from '../options';
import { printResult } from '../output';

async function describeAsset({ services }: FakePhone, { assetId, createdAt }: AssetSummary) {
  const [assetResources] = await services.photoLibrary.getResources([assetId]);
  const resources = await Promise.all(
    (assetResources ?? []).map(async ({ id: resourceId, filename }) => {
      const source = { kind: 'resource', assetId, resourceId, allowsDownload: true } as const;
      return { filename, sha256: (await services.sourceReader.hashSource(source)).sha256 };
    }),
  );
  return { assetId, createdAt, resources };
}

export function createListCommand(): Command {
  return createPhoneCommand('list')
    .description("list the phone's assets, newest first, with the hash of each resource")
    .action(async (options: PhoneOptions) => {
      const phone = await openPhone(options);
      const descriptions = [];
      for (const asset of await phone.services.photoLibrary.listAssets(0, Infinity)) {
        descriptions.push(await describeAsset(phone, asset));
      }
      printResult(descriptions);
    });
}
