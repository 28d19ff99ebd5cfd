import { BATTERY_RESUME_MARGIN_PCT, type PauseReason, type TransferSession } from '@portside/core';
import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Camera from 'lucide-react-native/icons/camera';
import Hand from 'lucide-react-native/icons/hand';
import Moon from 'lucide-react-native/icons/moon';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../components/use-announcement';
import { formatPercent } from '../../i18n/formatters';
import { useSettings } from '../../stores/use-settings';

const ICON_BY_REASON: Record<PauseReason, LucideIcon> = {
  none: Hand,
  driveRemoved: Unplug,
  network: WifiOff,
  battery: BatteryLow,
  capture: Camera,
  background: Moon,
};

export function PauseBanner({ session }: { session: TransferSession }) {
  const { pauseReason: reason, targetName, targetType } = session;
  const { t } = useTranslation('transfer');
  const resumeLevelPct = useSettings().batteryPausePct + BATTERY_RESUME_MARGIN_PCT;
  const title = t(`paused.${reason}.title`);
  useAnnouncement(title);
  // A drive occupies the only port, so the user needs to know how to charge.
  const isPortTaken = reason === 'battery' && targetType === 'drive';
  const message = t(isPortTaken ? 'paused.battery.driveMessage' : `paused.${reason}.message`, {
    name: targetName,
    resumeLevel: formatPercent(resumeLevelPct / 100),
  });
  return <Banner icon={ICON_BY_REASON[reason]} title={title} message={message} />;
}
