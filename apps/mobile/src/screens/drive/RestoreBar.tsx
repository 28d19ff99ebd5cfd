import { restoreFromDrive, type RestoreRequest } from '@portside/core';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageDown from 'lucide-react-native/icons/image-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { Dialog } from '../../components/Dialog';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { useBusyReason } from '../../stores/use-targets';
import type { Selection } from './use-selection';

type RestoreScope = Omit<RestoreRequest, 'driveId'>;

interface RestoreBarProps {
  driveId: string;
  directory: string;
  /** Of the directory, or of the drive at its root. */
  name: string;
  /** What can be selected in the directory. */
  contents: RestoreScope;
  selection: Selection;
}

/** Restores the selection, or else the whole directory after a confirmation. */
export function RestoreBar({ driveId, directory, name, contents, selection }: RestoreBarProps) {
  const { t } = useTranslation('drive');
  const engine = useEngine();
  const busyReason = useBusyReason();
  const isAccessLimited = useStore(engine.library.store, ({ access }) => access === 'limited');
  const [isConfirming, setIsConfirming] = useState(false);
  const restore = useAction(async (scope: RestoreScope) => {
    setIsConfirming(false);
    selection.setPaths(null);
    await engine.services.permissions.request('photos');
    await restoreFromDrive(engine, { driveId, ...scope });
  });

  const { paths } = selection;
  if (paths) {
    const allPaths = [...contents.directories, ...contents.itemPaths];
    const isAllSelected = paths.size >= allPaths.length;
    return (
      <Columns>
        <Button
          label={t(isAllSelected ? 'selection.none' : 'selection.all')}
          variant="secondary"
          onPress={() => selection.setPaths(isAllSelected ? [] : allPaths)}
        />
        <Button
          label={t('restore.action')}
          icon={ImageDown}
          disabledReason={paths.size === 0 ? t('selection.empty') : busyReason}
          isReasonHidden={paths.size === 0}
          onPress={() =>
            restore.run({
              directories: contents.directories.filter((path) => paths.has(path)),
              itemPaths: contents.itemPaths.filter((path) => paths.has(path)),
            })
          }
        />
      </Columns>
    );
  }

  const isRoot = directory === '';
  return (
    <>
      <Button
        label={t(isRoot ? 'restore.all' : 'restore.folder')}
        icon={ImageDown}
        disabledReason={busyReason}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        icon={ImageDown}
        title={t(isRoot ? 'restore.confirmAll' : 'restore.confirmFolder')}
        message={t('restore.message', { name })}
        action={{
          label: t('restore.action'),
          disabledReason: busyReason,
          onPress: () => restore.run({ directories: [directory], itemPaths: [] }),
        }}
        onClose={() => setIsConfirming(false)}
      >
        {isAccessLimited && <Banner icon={EyeOff} message={t('restore.limitedAccess')} />}
      </Dialog>
    </>
  );
}
