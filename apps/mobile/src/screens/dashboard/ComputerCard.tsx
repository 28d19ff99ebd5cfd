import type { Computer } from '@portside/core';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Laptop from 'lucide-react-native/icons/laptop';
import Wifi from 'lucide-react-native/icons/wifi';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Columns } from '../../components/Columns';
import { IconButton } from '../../components/IconButton';
import { formatTimeAgo } from '../../i18n/formatters';
import { useEngine, useServices } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { useSettings } from '../../stores/use-settings';
import { useOnlineComputer } from '../../stores/use-targets';
import { DeletionNote } from './DeletionNote';
import { ErrorBanner } from './ErrorBanner';
import { useComputerBackup } from './use-backup-action';

export function ComputerCard({ now }: { now: number }) {
  const computer = useStore(useEngine().computers.pairing, (state) => state.computer);
  return (
    <Card>{computer ? <PairedComputer computer={computer} now={now} /> : <NoComputer />}</Card>
  );
}

function NoComputer() {
  const { t } = useTranslation('dashboard');
  const { computers, settings } = useEngine();
  const { discovery } = useServices();
  const navigation = useNavigation();
  const send = useComputerBackup();
  const { hasRequestedNetworkAccess } = useSettings();
  const discoveredName = useStore(computers.store, (state) => state.discovered[0]?.displayName);
  // Browsing shows the system's local network prompt, so it waits until the user has asked to pair.
  useFocusEffect(
    useCallback(
      () => (hasRequestedNetworkAccess ? computers.browse() : undefined),
      [computers, hasRequestedNetworkAccess],
    ),
  );
  const startPairing = useAction(async () => {
    if (!hasRequestedNetworkAccess) await discovery.requestAccess();
    settings.update({ hasRequestedNetworkAccess: true });
    navigation.navigate('PairComputer');
  });

  return (
    <>
      <CardHeader
        icon={Laptop}
        tone="purple"
        title={discoveredName ?? t('computer.unpaired.title')}
        detail={t(discoveredName ? 'computer.discovered' : 'computer.unpaired.detail')}
      />
      <Columns>
        <Button
          label={t('computer.pair')}
          variant="secondary"
          tone="purple"
          isCompact
          isLoading={startPairing.isPending}
          onPress={startPairing.run}
        />
        <Button label={t('computer.send')} isCompact isReasonHidden {...send} />
      </Columns>
    </>
  );
}

function PairedComputer({ computer, now }: { computer: Computer; now: number }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const send = useComputerBackup();
  const isOnline = useOnlineComputer() !== null;
  const errorCode = useStore(useEngine().computers.store, (state) => state.errorCode);
  const timeAgo = formatTimeAgo(computer.lastSeenAt, now);
  return (
    <>
      <CardHeader
        icon={Laptop}
        tone={isOnline ? 'purple' : 'neutral'}
        title={computer.displayName}
        detail={isOnline ? t('computer.online') : t('computer.lastSeen', { timeAgo })}
      >
        <IconButton
          icon={Ellipsis}
          label={t('computer.manage')}
          variant="plain"
          color="secondary"
          onPress={() => navigation.navigate('PairComputer')}
        />
      </CardHeader>
      {!isOnline && errorCode && <ErrorBanner errorCode={errorCode} />}
      {isOnline && <DeletionNote />}
      <Button
        label={t('computer.send')}
        icon={Wifi}
        variant="secondary"
        tone="purple"
        isCompact
        isReasonHidden={!isOnline}
        {...send}
      />
    </>
  );
}
