import { hasPhotoAccess, type BackupKind } from '@portside/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { useAttachedDrive, useBusyReason, useOnlineComputer } from '../../stores/use-targets';

export interface BackupAction {
  onPress: () => void;
  disabledReason: string | undefined;
}

/** The reason that the photo library cannot be read, if there is one. */
export function useAccessReason(): string | undefined {
  const { t } = useTranslation('dashboard');
  const access = useStore(useEngine().library.store, (state) => state.access);
  return access === null || hasPhotoAccess(access) ? undefined : t('unavailable.noAccess');
}

function useBackupAction(
  kind: BackupKind,
  targetId: string | undefined,
  disabledReason: string | undefined,
): BackupAction {
  const { backups } = useEngine();
  const busyReason = useBusyReason();
  const start = useAction(
    () => targetId && backups.start({ kind, targetId, assetIds: null, deletion: 'bySetting' }),
  );
  return { onPress: start.run, disabledReason: busyReason ?? disabledReason };
}

/** Backs up to the connected drive. */
export function useDriveBackup(kind: 'offload' | 'auto' | 'full'): BackupAction {
  const { t } = useTranslation('dashboard');
  const drive = useAttachedDrive();
  const accessReason = useAccessReason();
  const scope = useStore(useEngine().settings.store, (settings) => settings.fullBackupScope);

  function findDisabledReason(): string | undefined {
    const readsLibrary = kind !== 'full' || scope.photos || scope.videos;
    if (readsLibrary && accessReason) return accessReason;
    if (!readsLibrary && !scope.contacts && !scope.files) return t('unavailable.emptyScope');
    if (!drive) return t('unavailable.noDrive');
    return drive.isReadOnly ? t('unavailable.readOnly') : undefined;
  }

  return useBackupAction(kind, drive?.id, findDisabledReason());
}

/** Backs up to the paired computer. */
export function useComputerBackup(): BackupAction {
  const { t } = useTranslation('dashboard');
  const computer = useOnlineComputer();
  const isPaired = useStore(useEngine().computers.pairing, (state) => state.computer !== null);
  const accessReason = useAccessReason();
  const connectionReason = t(isPaired ? 'unavailable.offline' : 'unavailable.unpaired');
  return useBackupAction('mac', computer?.id, computer ? accessReason : connectionReason);
}
