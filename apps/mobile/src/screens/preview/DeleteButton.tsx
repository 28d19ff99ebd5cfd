import {
  deleteFromDrive,
  getFilename,
  planDriveDeletion,
  type DriveDeletionPlan,
} from '@portside/core';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useEngine } from '../../stores/contexts';
import { useShowToast } from '../../stores/toast';
import { useAction } from '../../stores/use-action';

interface DeleteButtonProps {
  driveId: string;
  path: string;
  onDeleted: (paths: readonly string[]) => void;
}

export function DeleteButton({ driveId, path, onDeleted }: DeleteButtonProps) {
  const { t } = useTranslation('preview');
  const engine = useEngine();
  const showToast = useShowToast();
  const [lastPlan, setPlan] = useState<DriveDeletionPlan | null>(null);
  // A plan that arrives after a swipe is not about the item on the screen.
  const plan = lastPlan?.paths.includes(path) ? lastPlan : null;
  const prepare = useAction(async () => setPlan(await planDriveDeletion(engine, driveId, path)));
  const confirm = useAction(async (confirmedPlan: DriveDeletionPlan) => {
    const blocker = await deleteFromDrive(engine, confirmedPlan);
    setPlan(blocker && { ...confirmedPlan, blocker });
    if (blocker) return;
    showToast({ kind: 'success', message: t('delete.done') });
    onDeleted(confirmedPlan.paths);
  });

  const name = getFilename(path);
  const isOnlyCopy = plan?.mayBeOnlyCopy;
  const fileCount = plan?.item.files.length ?? 0;
  return (
    <>
      <IconButton icon={Trash} label={t('delete.action')} color="red" onPress={prepare.run} />
      <Dialog
        isVisible={plan?.blocker === null}
        icon={isOnlyCopy ? TriangleAlert : Trash}
        tone="red"
        title={t(isOnlyCopy ? 'delete.onlyCopyTitle' : 'delete.title')}
        message={t(isOnlyCopy ? 'delete.onlyCopyMessage' : 'delete.message', { name })}
        action={{
          label: t(isOnlyCopy ? 'delete.onlyCopyAction' : 'delete.action'),
          variant: 'destructive',
          isLoading: confirm.isPending,
          onPress: () => plan && confirm.run(plan),
        }}
        onClose={() => setPlan(null)}
      >
        {fileCount > 1 && (
          <Text color="secondary">{t('delete.fileCount', { count: fileCount })}</Text>
        )}
      </Dialog>
      <Dialog
        isVisible={Boolean(plan?.blocker)}
        icon={Lock}
        tone="amber"
        title={t('delete.blockedTitle')}
        message={plan?.blocker ? t(`delete.blockers.${plan.blocker}`) : undefined}
        onClose={() => setPlan(null)}
      />
    </>
  );
}
