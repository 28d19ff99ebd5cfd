import { ArrowDownToLine } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { TransferActivity } from '../../../state';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Meter } from '../../components/Meter';
import { Row } from '../../components/Row';
import { formatBytes } from '../../format';
import styles from './overview.module.css';

export function TransferCard({ transfer }: { transfer: TransferActivity }) {
  const { t } = useTranslation();
  const { filename, byteSize, receivedBytes } = transfer.currentFile;
  const isComplete = receivedBytes === byteSize;
  const sizes = { received: formatBytes(receivedBytes), total: formatBytes(byteSize) };
  return (
    <Card>
      <Row
        icon={ArrowDownToLine}
        tone="blue"
        title={t('transfer.title', { phoneName: transfer.phoneName })}
        detail={t('transfer.body')}
      />
      <Meter
        tone="blue"
        label={filename}
        detail={
          isComplete && transfer.isChecking ? t('transfer.checking') : t('transfer.progress', sizes)
        }
        fraction={isComplete ? 1 : receivedBytes / byteSize}
      />
      <div className={styles.statistics}>
        <Figure
          label={t('transfer.files')}
          value={t('common.fileCount', { count: transfer.storedFileCount })}
        />
        <Figure label={t('transfer.bytes')} value={formatBytes(transfer.receivedBytes)} />
        <Figure
          label={t('transfer.speed')}
          value={t('transfer.rate', { size: formatBytes(transfer.bytesPerSecond) })}
        />
      </div>
    </Card>
  );
}
