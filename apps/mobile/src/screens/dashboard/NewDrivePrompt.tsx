import { spacing } from '@portside/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { Text } from '../../components/Text';
import { useSettings } from '../../stores/use-settings';
import { DeletionNote } from './DeletionNote';
import { useDriveBackup } from './use-backup-action';

/** Asks before the first automatic backup to a drive. Not Now lasts until its next connection. */
export function NewDrivePrompt() {
  const { t } = useTranslation(['dashboard', 'common']);
  const { autoBackupOnConnect } = useSettings();
  const backup = useDriveBackup('auto');
  const [isDismissed, setIsDismissed] = useState(false);
  if (!autoBackupOnConnect || isDismissed || backup.disabledReason !== undefined) return null;
  return (
    <>
      <View accessible style={styles.question}>
        <Text variant="row">{t('drive.prompt.title')}</Text>
        <Text variant="detail" color="secondary">
          {t('drive.prompt.message')}
        </Text>
      </View>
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
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.xxs },
});
