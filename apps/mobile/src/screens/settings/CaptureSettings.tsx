import {
  MIN_4K_WRITE_BYTES_PER_SECOND,
  VIDEO_BYTES_PER_SECOND,
  videoQualitySchema,
} from '@portside/core';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { formatBytes, formatSpeed } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useSettings } from '../../stores/use-settings';
import { ControlRow } from './ControlRow';

export function CaptureSettings() {
  const { t } = useTranslation('settings');
  const { settings } = useEngine();
  const { videoQuality } = useSettings();
  const note = t(`capture.notes.${videoQuality}`, {
    size: formatBytes(VIDEO_BYTES_PER_SECOND[videoQuality] * 60),
    speed: formatSpeed(MIN_4K_WRITE_BYTES_PER_SECOND),
  });
  return (
    <RowGroup title={t('capture.title')}>
      <ControlRow note={note}>
        <Text variant="row">{t('capture.quality')}</Text>
        <SegmentedControl
          label={t('capture.quality')}
          options={videoQualitySchema.options.map((value) => ({ value, label: value }))}
          value={videoQuality}
          onChange={(value) => settings.update({ videoQuality: value })}
        />
      </ControlRow>
    </RowGroup>
  );
}
