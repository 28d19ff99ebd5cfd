import { PANIC_TARGET_GB, selectPanicAssets } from '@portside/core';
import Heart from 'lucide-react-native/icons/heart';
import Usb from 'lucide-react-native/icons/usb';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/Sheet';
import { Slider } from '../../components/Slider';
import { Spinner } from '../../components/Spinner';
import { ToggleRow } from '../../components/ToggleRow';
import { formatBytes } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useAttachedDrive, useOnlineComputer } from '../../stores/use-targets';
import { PanicAction, type PanicTarget } from './PanicAction';
import { PanicPreview } from './PanicPreview';
import { usePanicCandidates } from './use-panic-candidates';

const BYTES_PER_GB = 1e9;

/** The writable drive, or else the online computer. */
function usePanicTarget(): PanicTarget | null {
  const drive = useAttachedDrive();
  const computer = useOnlineComputer();
  if (drive && !drive.isReadOnly) return { id: drive.id, name: drive.name };
  return computer && { id: computer.id, name: computer.displayName };
}

/** Mounted only while it is open, so that each use starts from the defaults. */
export function PanicSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('panic');
  const target = usePanicTarget();
  const freeBytes = useStore(useEngine().overview.store, ({ figures }) => figures?.phoneFreeBytes);
  const [targetGb, setTargetGb] = useState<number>(PANIC_TARGET_GB.default);
  const [includesFavorites, setIncludesFavorites] = useState(false);
  const candidates = usePanicCandidates(includesFavorites);
  const selection = candidates && selectPanicAssets(candidates, targetGb * BYTES_PER_GB);
  const isSearching =
    !candidates || (candidates.items.length === 0 && candidates.unmeasuredCount > 0);
  const items = isSearching ? null : candidates.items.slice(0, selection?.itemCount);

  return (
    <Sheet
      isVisible
      icon={Zap}
      tone="red"
      title={t('title')}
      subtitle={
        freeBytes === undefined ? undefined : t('freeSpace', { size: formatBytes(freeBytes) })
      }
      onClose={onClose}
      footer={
        <PanicAction
          target={target}
          items={items}
          includesFavorites={includesFavorites}
          onStart={onClose}
        />
      }
    >
      {!target && <Banner icon={Usb} title={t('noTarget.title')} message={t('noTarget.message')} />}
      <View>
        <Slider
          label={t('target')}
          value={targetGb}
          min={PANIC_TARGET_GB.min}
          max={PANIC_TARGET_GB.max}
          formatValue={(value) => formatBytes(value * BYTES_PER_GB)}
          onValueChange={setTargetGb}
        />
        <ToggleRow
          icon={Heart}
          tone="red"
          title={t('includeFavorites')}
          isOn={includesFavorites}
          onChange={setIncludesFavorites}
          isFlush
        />
        {candidates && selection ? (
          <PanicPreview candidates={candidates} selection={selection} />
        ) : (
          <Spinner label={t('loading')} isFullSize />
        )}
      </View>
    </Sheet>
  );
}
