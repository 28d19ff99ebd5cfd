import { SPACE_MARGIN_BYTES, type SpaceShortfall, type TransferSession } from '@portside/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StatisticGrid } from '../../components/StatisticGrid';
import { Text } from '../../components/Text';
import { formatBytes, formatCount, formatItemCount } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';

interface SpaceDecisionProps {
  shortfall: SpaceShortfall;
  session: TransferSession;
}

/** A restore is short of space on the phone, and a backup on its target. */
function getKeyPrefix({ kind }: TransferSession) {
  return kind === 'restore' ? 'space.restore' : 'space.backup';
}

export function SpaceDecision({ shortfall, session }: SpaceDecisionProps) {
  const { t } = useTranslation('transfer');
  const prefix = getKeyPrefix(session);
  return (
    <>
      <StatisticGrid
        statistics={[
          { label: t('space.needed'), value: formatBytes(shortfall.requiredBytes) },
          { label: t(`${prefix}.free`), value: formatBytes(shortfall.freeBytes), color: 'amber' },
        ]}
      />
      <Text color="secondary">
        {shortfall.fittingItemCount === 0
          ? t(`${prefix}.noneFit`, { name: session.targetName })
          : t(`${prefix}.someFit`, {
              fitting: formatCount(shortfall.fittingItemCount),
              items: formatItemCount(shortfall.itemCount),
              size: formatBytes(shortfall.fittingBytes),
              margin: formatBytes(SPACE_MARGIN_BYTES),
            })}
      </Text>
    </>
  );
}

export function SpaceActions({ shortfall, session }: SpaceDecisionProps) {
  const { t } = useTranslation(['transfer', 'common']);
  const { sessions } = useEngine();
  const cancel = useAction(() => sessions.cancel());
  return (
    <>
      {shortfall.fittingItemCount > 0 && (
        <Button
          label={t(`${getKeyPrefix(session)}.action`)}
          onPress={() => sessions.acceptPartialCopy()}
        />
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
