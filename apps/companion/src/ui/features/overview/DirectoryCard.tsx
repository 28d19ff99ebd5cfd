import { FolderOpen } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { CompanionState } from '../../../state';
import { RequestButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Meter } from '../../components/Meter';
import { Row } from '../../components/Row';
import { formatBytes } from '../../format';

export function DirectoryCard({ state: { backupDirectory, capacity } }: { state: CompanionState }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row icon={FolderOpen} tone="blue" title={t('folder.title')} detail={backupDirectory}>
        {capacity && (
          <RequestButton
            tone="blue"
            label={t('folder.open')}
            method="POST"
            path="/directory/open"
          />
        )}
      </Row>
      {capacity && (
        <Meter
          tone={capacity.isLow ? 'amber' : 'purple'}
          label={t('folder.free', { size: formatBytes(capacity.freeBytes) })}
          detail={t('folder.used', {
            used: formatBytes(capacity.totalBytes - capacity.freeBytes),
            total: formatBytes(capacity.totalBytes),
          })}
          fraction={1 - capacity.freeBytes / capacity.totalBytes}
        />
      )}
    </Card>
  );
}
