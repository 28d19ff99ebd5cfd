import { sumByteSizes, type PanicItem } from '@portside/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { formatBytes } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { useBusyReason } from '../../stores/use-targets';
import { PanicWarning } from './PanicWarning';

export interface PanicTarget {
  id: string;
  name: string;
}

/** Fixed when the warning opens, so that the scan cannot change what the user agrees to. */
interface PanicPlan {
  target: PanicTarget;
  assetIds: string[];
  includesFavorites: boolean;
}

interface PanicActionProps {
  target: PanicTarget | null;
  /** Null while the library is being ranked. */
  items: readonly PanicItem[] | null;
  includesFavorites: boolean;
  onStart: () => void;
}

/** Panic Mode's button, which opens its warning. */
export function PanicAction({ target, items, includesFavorites, onStart }: PanicActionProps) {
  const { t } = useTranslation('panic');
  const { backups } = useEngine();
  const busyReason = useBusyReason();
  const [plan, setPlan] = useState<PanicPlan | null>(null);
  const start = useAction(({ target, ...selection }: PanicPlan) => {
    onStart();
    return backups.start({ kind: 'panic', targetId: target.id, deletion: 'always', ...selection });
  });

  function findDisabledReason(): string | undefined {
    if (!target) return t('noTarget.title');
    if (!items) return t('loading');
    return items.length === 0 ? t('nothingSelected') : busyReason;
  }

  function openWarning() {
    if (target && items)
      setPlan({ target, assetIds: items.map((item) => item.assetId), includesFavorites });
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
        <PanicWarning
          itemCount={plan.assetIds.length}
          targetName={plan.target.name}
          disabledReason={busyReason}
          onConfirm={() => start.run(plan)}
          onClose={() => setPlan(null)}
        />
      )}
    </>
  );
}
