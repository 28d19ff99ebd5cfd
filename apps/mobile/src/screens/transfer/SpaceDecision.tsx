import type { SpaceShortfall } from '@portside/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StatisticGrid } from '../../components/StatisticGrid';
import { Text } from '../../components/Text';
import { formatBytes, formatCount, formatItemCount } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';

interface SpaceDecisionProps {
  shortfall: SpaceShortfall;
  targetName: string;
}

export function SpaceDecision({ shortfall, targetName }: SpaceDecisionProps) {
  const { t } = useTranslation('transfer');
  return (
    <>
      <StatisticGrid
        statistics={[
          { label: t('space.needed'), value: formatBytes(shortfall.requiredBytes) },
          { label: t('space.free'), value: formatBytes(shortfall.freeBytes), color: 'amber' },
        ]}
      />
      <Text color="secondary">
        {shortfall.fittingItemCount === 0
          ? t('space.noneFit', { name: targetName })
          : t('space.someFit', {
              fitting: formatCount(shortfall.fittingItemCount),
              items: formatItemCount(shortfall.itemCount),
              size: formatBytes(shortfall.fittingBytes),
            })}
      </Text>
    </>
  );
}

export function SpaceActions({ shortfall }: { shortfall: SpaceShortfall }) {
  const { t } = useTranslation(['transfer', 'common']);
  const { sessions } = useEngine();
  const cancel = useAction(() => sessions.cancel());
  return (
    <>
      {shortfall.fittingItemCount > 0 && (
        <Button label={t('space.action')} onPress={() => sessions.acceptPartialCopy()} />
      )}
      <Button
        label={t('common:actions.cancel')}
        variant="secondary"
        tone="neutral"
        onPress={cancel.run}
      />
    </>
  );
}
