import type { ComputerAddress } from '@portside/core';
import { sizes, spacing } from '@portside/theme';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { ComputerIllustration } from '../../components/illustrations/ComputerIllustration';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { HelpLink } from '../../navigation/HelpLink';
import { useEngine, useServices } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { AddressDialog } from './AddressDialog';
import { DiscoveredComputerRow } from './DiscoveredComputerRow';
import { DiscoveryAdvice } from './DiscoveryAdvice';
import { PairedComputer } from './PairedComputer';
import { useDiscovery } from './use-discovery';
import { useIsSending } from './use-is-sending';

function Introduction() {
  const { t } = useTranslation('pair');
  return (
    <View style={styles.introduction}>
      <View style={styles.illustration}>
        <ComputerIllustration />
      </View>
      <Text role="heading" variant="heading" isCentered>
        {t('intro.title')}
      </Text>
      <Text color="secondary" isCentered>
        {t('intro.message')}
      </Text>
    </View>
  );
}

export function ChoosingStep({
  onChoose,
}: {
  onChoose: (address: ComputerAddress) => Promise<void>;
}) {
  const { t } = useTranslation(['pair', 'common']);
  const { computers } = useEngine();
  const { permissions } = useServices();
  const paired = useStore(computers.pairing, (state) => state.computer);
  const isOnline = useStore(computers.store, (state) => state.target !== null);
  const { discovered, isDenied, hasTimedOut } = useDiscovery();
  const isSending = useIsSending();
  const [isTypingAddress, setIsTypingAddress] = useState(false);
  const openSettings = useAction(() => permissions.openSettings());
  // A paired computer that refuses the connection stays listed, so that it can be paired again.
  const candidates = discovered.filter(({ id }) => !(isOnline && id === paired?.id));
  const isSearching = candidates.length === 0 && !isDenied && !paired;
  const showsAdvice = isSearching && hasTimedOut;

  return (
    <>
      {paired && <PairedComputer computer={paired} />}
      {!paired && !showsAdvice && <Introduction />}
      {showsAdvice && <DiscoveryAdvice />}
      {isDenied && (
        <Banner
          icon={WifiOff}
          title={t('denied.title')}
          message={t('denied.message')}
          action={{ label: t('common:actions.openSettings'), onPress: openSettings.run }}
        />
      )}
      {isSending && <Banner icon={Wifi} tone="purple" message={t('paired.sending')} />}
      {!isDenied && !isSending && (
        <RowGroup
          title={t(paired ? 'nearby.others' : 'nearby.title')}
          footnote={paired ? t('paired.replaceNote') : undefined}
        >
          {candidates.map((computer) => (
            <DiscoveredComputerRow
              key={`${computer.host}:${computer.port}`}
              computer={computer}
              onChoose={onChoose}
            />
          ))}
          {isSearching && (
            <Row
              icon={Wifi}
              tone="purple"
              title={t('nearby.searching')}
              subtitle={t('nearby.searchingHint')}
              trailing={<Spinner label={t('nearby.searching')} />}
            />
          )}
          <Row
            icon={Keyboard}
            tone="neutral"
            title={t('address.row')}
            subtitle={t('address.rowHint')}
            onPress={() => setIsTypingAddress(true)}
          />
        </RowGroup>
      )}
      {!paired && <HelpLink topicId="getCompanion" label={t('getCompanion')} isCentered />}
      {isTypingAddress && (
        <AddressDialog onSubmit={onChoose} onClose={() => setIsTypingAddress(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xxl },
  illustration: { height: sizes.illustration },
});
