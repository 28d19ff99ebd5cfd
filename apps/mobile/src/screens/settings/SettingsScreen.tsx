import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { BackupSettings } from './BackupSettings';
import { CaptureSettings } from './CaptureSettings';
import { DeletionSettings } from './DeletionSettings';
import { DriveSettings } from './DriveSettings';
import { FullBackupSettings } from './FullBackupSettings';
import { ResetRow } from './ResetRow';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Screen title={t('title')}>
      <DeletionSettings />
      <BackupSettings />
      <FullBackupSettings />
      <CaptureSettings />
      <DriveSettings />
      <RowGroup title={t('app.title')} footnote={t('app.footnote')}>
        <Row icon={LifeBuoy} title={t('app.help')} onPress={() => navigation.navigate('Help')} />
        <ResetRow />
      </RowGroup>
    </Screen>
  );
}
