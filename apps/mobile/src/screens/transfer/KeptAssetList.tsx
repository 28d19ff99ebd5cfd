import type { KeepReason, KeptAsset } from '@portside/core';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { useEngine } from '../../stores/contexts';

const MAX_NAME_COUNT = 2;

function groupNamesByReason(assets: readonly KeptAsset[]): Map<KeepReason, string[]> {
  const namesByReason = new Map<KeepReason, string[]>();
  for (const { reason, name } of assets) {
    const names = namesByReason.get(reason) ?? [];
    names.push(name);
    namesByReason.set(reason, names);
  }
  return namesByReason;
}

/** The assets that were due for deletion and are still on the phone, with one line per reason. */
export function KeptAssetList({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation(['transfer', 'common']);
  const report = useStore(useEngine().backups.lastReport);
  if (report.sessionId !== sessionId || report.keptAssets.length === 0) return null;

  const lines = [...groupNamesByReason(report.keptAssets)].map(([reason, allNames]) => {
    const names = allNames.slice(0, MAX_NAME_COUNT).join(', ');
    const count = allNames.length - MAX_NAME_COUNT;
    const value = count > 0 ? t('kept.names', { names, count }) : names;
    return t('common:labeledValue', { label: t(`kept.${reason}`), value });
  });
  return (
    <Banner
      icon={Smartphone}
      tone="neutral"
      title={t('kept.title', { count: report.keptAssets.length })}
      message={lines.join('\n')}
    />
  );
}
