import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Columns } from '../../components/Columns';
import { useSettings } from '../../stores/use-settings';
import { DeletionNote } from './DeletionNote';
import { useDriveBackup } from './use-backup-action';

/** Asks before the first automatic backup to a drive. Not Now lasts until its next connection. */
export function NewDrivePrompt({ driveName }: { driveName: string }) {
  const { t } = useTranslation(['dashboard', 'common']);
  const { autoBackupOnConnect } = useSettings();
  const backup = useDriveBackup('auto');
  const [isDismissed, setIsDismissed] = useState(false);
  if (!autoBackupOnConnect || isDismissed || backup.disabledReason !== undefined) return null;
  return (
    <Card>
      <CardHeader
        icon={PlugZap}
        tone="blue"
        title={t('drive.prompt.title')}
        detail={t('drive.prompt.message', { name: driveName })}
      />
      <DeletionNote />
      <Columns>
        <Button
          label={t('common:actions.notNow')}
          variant="secondary"
          tone="neutral"
          isCompact
          onPress={() => setIsDismissed(true)}
        />
        <Button
          label={t('drive.prompt.action')}
          variant="secondary"
          isCompact
          onPress={backup.onPress}
        />
      </Columns>
    </Card>
  );
}
