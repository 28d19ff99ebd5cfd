import { spacing } from '@portside/theme';
import { useNavigation } from '@react-navigation/native';
import Contact from 'lucide-react-native/icons/contact';
import FileIcon from 'lucide-react-native/icons/file';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageIcon from 'lucide-react-native/icons/image';
import UserX from 'lucide-react-native/icons/user-x';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { ToggleRow } from '../../components/ToggleRow';
import { useEngine, useServices } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { usePermission } from '../../stores/use-permission';
import { useSettings } from '../../stores/use-settings';

const TOGGLES = [
  { key: 'photos', icon: ImageIcon },
  { key: 'videos', icon: Video },
  { key: 'contacts', icon: Contact },
  { key: 'files', icon: FileIcon },
] as const;

export function FullBackupSettings() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { settings } = useEngine();
  const { fullBackupScope } = useSettings();
  return (
    <RowGroup title={t('fullBackup.title')}>
      {TOGGLES.map(({ key, icon }) => (
        <View key={key}>
          <ToggleRow
            icon={icon}
            title={t(`fullBackup.scope.${key}`)}
            isOn={fullBackupScope[key]}
            onChange={(isOn) =>
              settings.update({ fullBackupScope: { ...fullBackupScope, [key]: isOn } })
            }
          />
          {key === 'contacts' && fullBackupScope.contacts && <ContactsAccessNote />}
        </View>
      ))}
      <Row
        icon={FolderOpen}
        tone="neutral"
        title={t('fullBackup.folder.title')}
        subtitle={t('fullBackup.folder.location')}
        onPress={() => navigation.navigate('Help', { topicId: 'filesFolder' })}
      />
    </RowGroup>
  );
}

function ContactsAccessNote() {
  const { t } = useTranslation(['settings', 'common']);
  const { permissions } = useServices();
  const { status } = usePermission('contacts');
  const openSettings = useAction(() => permissions.openSettings());
  if (status !== 'denied' && status !== 'limited') return null;
  return (
    <View style={styles.note}>
      <Banner
        icon={UserX}
        message={t(`fullBackup.contactsAccess.${status}`)}
        action={{ label: t('common:actions.openSettings'), onPress: openSettings.run }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
