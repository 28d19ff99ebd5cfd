import { sumByteSizes, type MediaItem } from '@portside/core';
import Cloud from 'lucide-react-native/icons/cloud';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { formatBytes } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { useBusyReason } from '../../stores/use-targets';

export interface PanicTarget {
  id: string;
  name: string;
}

/** Fixed when the warning opens, so that the scan cannot change what the user agrees to. */
interface PanicPlan {
  target: PanicTarget;
  assetIds: string[];
}

interface PanicActionProps {
  target: PanicTarget | null;
  /** Null while the library is being ranked. */
  items: readonly MediaItem[] | null;
  onStart: () => void;
}

/** Panic Mode's button, and its one warning. */
export function PanicAction({ target, items, onStart }: PanicActionProps) {
  const { t } = useTranslation('panic');
  const { backups } = useEngine();
  const busyReason = useBusyReason();
  const [plan, setPlan] = useState<PanicPlan | null>(null);
  const start = useAction(({ target, assetIds }: PanicPlan) => {
    onStart();
    return backups.start({ kind: 'panic', targetId: target.id, assetIds, deletion: 'always' });
  });

  function findDisabledReason(): string | undefined {
    if (!target) return t('noTarget.title');
    if (!items) return t('loading');
    return items.length === 0 ? t('nothingSelected') : busyReason;
  }

  function openWarning() {
    if (target && items) setPlan({ target, assetIds: items.map((item) => item.assetId) });
  }

  const disabledReason = findDisabledReason();
  return (
    <>
      <Button
        label={
          items?.length
            ? t('action', { size: formatBytes(sumByteSizes(items)) })
            : t('actionWithoutSize')
        }
        variant="destructive"
        disabledReason={disabledReason}
        onPress={openWarning}
      />
      {target && disabledReason === undefined && (
        <Text variant="caption" color="secondary" isCentered numberOfLines={2}>
          {t('destination', { name: target.name })}
        </Text>
      )}
      {plan && (
        <Dialog
          isVisible
          icon={Trash}
          tone="red"
          title={t('warning.title', { count: plan.assetIds.length })}
          message={t('warning.message', { name: plan.target.name })}
          action={{
            label: t('warning.action'),
            variant: 'destructive',
            disabledReason: busyReason,
            onPress: () => start.run(plan),
          }}
          onClose={() => setPlan(null)}
        >
          <Banner icon={Cloud} message={t('warning.cloud')} />
        </Dialog>
      )}
    </>
  );
}
