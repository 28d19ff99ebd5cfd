import { FolderX, Lock, TriangleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { CompanionState } from '../../../state';
import { Banner } from '../../components/Banner';
import { formatBytes, formatCountdown } from '../../format';

export function Warnings({ state: { capacity, pairing } }: { state: CompanionState }) {
  const { t } = useTranslation();
  return (
    <>
      {capacity === null && (
        <Banner
          icon={FolderX}
          tone="red"
          title={t('folder.unavailableTitle')}
          detail={t('folder.unavailableBody')}
        />
      )}
      {capacity?.isLow && (
        <Banner
          icon={TriangleAlert}
          tone="amber"
          title={t('folder.lowTitle')}
          detail={t('folder.lowBody', { size: formatBytes(capacity.freeBytes) })}
        />
      )}
      {pairing.kind === 'locked' && (
        <Banner
          icon={Lock}
          tone="amber"
          title={t('pairing.lockedTitle', { time: formatCountdown(pairing.remainingMs) })}
          detail={t('pairing.lockedBody')}
        />
      )}
    </>
  );
}
