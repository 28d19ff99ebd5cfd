import { spacing, type Tone } from '@portside/theme';
import type { LucideIcon } from 'lucide-react-native';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSettings } from '../../stores/use-settings';
import { useBusyReason } from '../../stores/use-targets';
import { PanicSheet } from '../panic/PanicSheet';
import { useAccessReason, useDriveBackup, type BackupAction } from './use-backup-action';

const SCOPE_NAMES = ['photos', 'videos', 'contacts', 'files'] as const;

export function ToolCards() {
  const { t } = useTranslation('dashboard');
  const { fullBackupScope, deleteAfterTransfer } = useSettings();
  const fullBackup = useDriveBackup('full');
  const busyReason = useBusyReason();
  const accessReason = useAccessReason();
  const [isPanicOpen, setIsPanicOpen] = useState(false);
  const scopeLabels = SCOPE_NAMES.filter((name) => fullBackupScope[name]).map((name) =>
    t(`fullBackup.scope.${name}`),
  );
  const scope = scopeLabels.join(', ');
  const deletesOriginals =
    deleteAfterTransfer && (fullBackupScope.photos || fullBackupScope.videos);
  return (
    <>
      <Columns>
        <ToolCard
          icon={Zap}
          tone="red"
          title={t('panic.title')}
          detail={t('panic.detail')}
          disabledReason={busyReason ?? accessReason}
          onPress={() => setIsPanicOpen(true)}
        />
        <ToolCard
          icon={ArchiveIcon}
          tone="green"
          title={t('fullBackup.title')}
          detail={deletesOriginals ? t('fullBackup.deletes', { scope }) : scope}
          {...fullBackup}
        />
      </Columns>
      {isPanicOpen && <PanicSheet onClose={() => setIsPanicOpen(false)} />}
    </>
  );
}

interface ToolCardProps extends BackupAction {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
}

function ToolCard({ icon, tone, title, detail, disabledReason, onPress }: ToolCardProps) {
  const isDisabled = disabledReason !== undefined;
  return (
    <Touchable
      role="button"
      label={title}
      accessibilityHint={disabledReason ?? detail}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.fill}
    >
      <Card style={styles.fill}>
        <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />
        <View style={styles.titles}>
          <Text variant="row" color={isDisabled ? 'muted' : 'main'}>
            {title}
          </Text>
          <Text variant="detail" color="secondary">
            {disabledReason ?? detail}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  titles: { gap: spacing.xxs },
});
