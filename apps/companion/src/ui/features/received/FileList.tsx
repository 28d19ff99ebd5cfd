import { format } from 'date-fns';
import { Image, Video } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReceivedDay, ReceivedFile } from '../../../state';
import { usePolling } from '../../api';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { formatBytes } from '../../format';
import styles from './received.module.css';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 100;
const FILES_INTERVAL_MS = 1000;

export function FileList({ day }: { day: ReceivedDay }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const result = usePolling<ReceivedFile[]>(
    `/files?date=${day.date}&limit=${rowCount}`,
    FILES_INTERVAL_MS,
  );
  if (result.kind === 'loading') return null;
  if (result.kind === 'failed') return <p role="alert">{t('common.actionFailed')}</p>;
  return (
    <>
      <ul className={styles.files}>
        {result.value.map((file) => (
          <FileRow key={`${file.path}:${file.receivedAt}`} file={file} />
        ))}
      </ul>
      {day.fileCount > rowCount && (
        <Button
          tone="neutral"
          label={t('received.showMore')}
          onClick={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}

function FileRow({ file }: { file: ReceivedFile }) {
  const { t } = useTranslation();
  const segments = file.path.split('/');
  const isVideo = file.mediaType === 'video';
  return (
    <li>
      <Row
        icon={isVideo ? Video : Image}
        tone={isVideo ? 'purple' : 'blue'}
        size="small"
        title={segments.slice(-1).join('')}
        detail={[
          file.phoneName,
          format(file.receivedAt, 'p'),
          segments.slice(0, -1).join(' › '),
        ].join(' · ')}
      >
        <span className={styles.size}>{formatBytes(file.byteSize)}</span>
        <Pill tone="green" label={t('received.checked')} />
      </Row>
    </li>
  );
}
