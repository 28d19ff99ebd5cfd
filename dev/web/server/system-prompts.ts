import type { PermissionName } from '@portside/core';
import type { PromptRecord } from '../../fakes';
import type { SystemPrompt } from '../rpc/panel-api';

const PERMISSION_ACTIONS: Record<PermissionName, string> = {
  photos: 'Access Your Photo Library',
  camera: 'Access the Camera',
  microphone: 'Access the Microphone',
  contacts: 'Access Your Contacts',
  notifications: 'Send You Notifications',
};
const DONT_ALLOW = { label: 'Don’t Allow', answer: 'decline' } as const;

export function describePrompt(prompt: PromptRecord, driveName: string): SystemPrompt {
  switch (prompt.kind) {
    case 'deletion': {
      const assetCount = prompt.assetIds.length;
      return {
        title: `Allow “Portside” to delete ${assetCount === 1 ? 'this item' : `${assetCount} items`}?`,
        message: 'Deleted items stay in Recently Deleted for 30 days.',
        buttons: [DONT_ALLOW, { label: 'Delete', answer: 'accept', isDestructive: true }],
      };
    }
    case 'permission':
      return {
        title: `“Portside” Would Like to ${PERMISSION_ACTIONS[prompt.name]}`,
        message: 'You can change this later in Settings.',
        buttons:
          prompt.name === 'photos'
            ? [
                { label: 'Limit Access…', answer: 'limit' },
                { label: 'Allow Full Access', answer: 'accept' },
                DONT_ALLOW,
              ]
            : [DONT_ALLOW, { label: 'Allow', answer: 'accept' }],
      };
    case 'drivePicker':
      return {
        title: `Open “${driveName}”?`,
        message: 'On an iPhone, this is the Files picker.',
        buttons: [
          { label: 'Cancel', answer: 'decline' },
          { label: 'Open', answer: 'accept' },
        ],
      };
  }
}
