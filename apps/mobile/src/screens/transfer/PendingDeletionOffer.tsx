import { radii, sizes, spacing } from '@portside/theme';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Columns } from '../../components/Columns';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme';
import { formatBytes } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { useBusyReason, useTargetUnavailableReason } from '../../stores/use-targets';

/** Offers to delete the assets that are backed up and wait for the user. `isInset` suits a sheet. */
export function PendingDeletionOffer({ isInset }: { isInset?: boolean }) {
  const { backups } = useEngine();
  const styles = useStyles();
  const pending = useStore(backups.pendingDeletion.store, (state) => state.pending);
  const isBusy = useBusyReason() !== undefined;
  const target = pending && backups.findTarget(pending.request.targetId);
  // A running session lists its own candidates as pending until its prompt is answered.
  if (!pending || !target || isBusy) return null;

  const offer = (
    <OfferContent
      targetId={target.id}
      targetName={target.name}
      assetCount={pending.assets.length}
      byteCount={pending.assets.reduce((total, [, byteSize]) => total + byteSize, 0)}
    />
  );
  return isInset ? <View style={styles.inset}>{offer}</View> : <Card>{offer}</Card>;
}

interface OfferContentProps {
  targetId: string;
  targetName: string;
  assetCount: number;
  byteCount: number;
}

function OfferContent({ targetId, targetName, assetCount, byteCount }: OfferContentProps) {
  const { t } = useTranslation('transfer');
  const { backups } = useEngine();
  const disabledReason = useTargetUnavailableReason(targetId, targetName);
  const finishDeletion = useAction(() => backups.finishPendingDeletion());
  return (
    <>
      <CardHeader
        icon={Trash}
        tone="red"
        title={t('pendingDeletion.title', { count: assetCount })}
        detail={t('pendingDeletion.message', { size: formatBytes(byteCount), name: targetName })}
      />
      <Columns>
        <Button
          label={t('pendingDeletion.keep')}
          variant="secondary"
          tone="neutral"
          isCompact
          onPress={() => backups.pendingDeletion.clear()}
        />
        <Button
          label={t('pendingDeletion.delete')}
          variant="destructive"
          isCompact
          disabledReason={disabledReason}
          isReasonHidden
          onPress={finishDeletion.run}
        />
      </Columns>
      {disabledReason && (
        <Text variant="caption" color="secondary" isCentered>
          {disabledReason}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  inset: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.separator,
  },
}));
