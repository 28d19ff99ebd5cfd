import { PIN_LENGTH } from '@portside/protocol';
import { spacing } from '@portside/theme';
import Laptop from 'lucide-react-native/icons/laptop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import { formatClock } from '../../i18n/formatters';
import { useAction } from '../../stores/use-action';
import { PinInput } from './PinInput';
import { useCountdown } from './use-countdown';
import type { PinStepState } from './use-pairing';

interface PinStepProps {
  step: PinStepState;
  onSubmit: (pin: string) => Promise<void>;
  onExpire: () => void;
}

/** Stays in the upper half of the screen, above the keypad. */
export function PinStep({ step, onSubmit, onExpire }: PinStepProps) {
  const { t } = useTranslation('pair');
  const [pin, setPin] = useState('');
  const remainingSec = useCountdown(step.deadline, onExpire);
  const submit = useAction((digits: string) => onSubmit(digits).finally(() => setPin('')));
  const error =
    step.attemptsLeft !== null && pin === ''
      ? t('pin.wrong', { count: step.attemptsLeft })
      : undefined;
  useAnnouncement(error);

  function changePin(digits: string) {
    if (submit.isPending) return;
    setPin(digits);
    if (digits.length === PIN_LENGTH) submit.run(digits);
  }

  return (
    <View style={styles.container}>
      <IconTile icon={Laptop} tone="purple" size="large" />
      <View style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {t('pin.title')}
        </Text>
        <Text color="secondary" isCentered>
          {t('pin.message', { name: step.challenge.endpoint.displayName })}
        </Text>
      </View>
      <PinInput
        label={t('pin.label')}
        value={pin}
        isInvalid={error !== undefined}
        onChange={changePin}
      />
      <View style={styles.text}>
        {error && (
          <Text variant="label" color="red" isCentered>
            {error}
          </Text>
        )}
        <Text variant="detail" color="secondary" isCentered isTabular>
          {submit.isPending
            ? t('pin.checking')
            : t('pin.expiresIn', { time: formatClock(remainingSec) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.md },
  text: { gap: spacing.xs },
});
