import { BATTERY_PAUSE_RANGE_PCT, BATTERY_RESUME_MARGIN_PCT } from '@portside/core';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Moon from 'lucide-react-native/icons/moon';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { Slider } from '../../components/Slider';
import { ToggleRow } from '../../components/ToggleRow';
import { formatPercent } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useSettings } from '../../stores/use-settings';
import { ControlRow } from './ControlRow';

const TOGGLES = [
  { key: 'autoBackupOnConnect', icon: PlugZap },
  { key: 'backgroundBackup', icon: Moon },
  { key: 'downloadCloudOriginals', icon: CloudDownload },
] as const;
const BATTERY_STEP_PCT = 5;

function formatBatteryLevel(levelPct: number): string {
  return formatPercent(levelPct / 100);
}

export function BackupSettings() {
  const { t } = useTranslation('settings');
  const { settings } = useEngine();
  const values = useSettings();
  const resumeLevel = formatBatteryLevel(values.batteryPausePct + BATTERY_RESUME_MARGIN_PCT);
  return (
    <RowGroup title={t('backup.title')}>
      {TOGGLES.map(({ key, icon }) => (
        <ToggleRow
          key={key}
          icon={icon}
          title={t(`backup.${key}.title`)}
          subtitle={t(`backup.${key}.subtitle`)}
          isOn={values[key]}
          onChange={(isOn) => settings.update({ [key]: isOn })}
        />
      ))}
      <ControlRow note={t('backup.battery.note', { resumeLevel })}>
        <Slider
          label={t('backup.battery.title')}
          {...BATTERY_PAUSE_RANGE_PCT}
          step={BATTERY_STEP_PCT}
          value={values.batteryPausePct}
          formatValue={formatBatteryLevel}
          onValueChange={(level) => settings.update({ batteryPausePct: Math.round(level) })}
        />
      </ControlRow>
    </RowGroup>
  );
}
