import type { ComputerAddress } from '@portside/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/routes';
import { useAction } from '../../stores/use-action';
import { ChoosingStep } from './ChoosingStep';
import { LockedStep } from './LockedStep';
import { PinStep } from './PinStep';
import { usePairing } from './use-pairing';

export function PairComputerScreen({ navigation }: RouteProps<'PairComputer'>) {
  const { t } = useTranslation(['pair', 'common']);
  const { step, setStep, requestPin, submitPin } = usePairing();
  const showList = () => setStep({ name: 'choosing' });
  const renewPin = useAction((address: ComputerAddress) =>
    requestPin(address).catch((error: unknown) => {
      showList();
      throw error;
    }),
  );
  const isUnderWay = step.name !== 'choosing' && step.name !== 'paired';

  return (
    <Screen title={t('title')} onBack={isUnderWay ? showList : navigation.goBack}>
      {step.name === 'choosing' && <ChoosingStep onChoose={requestPin} />}
      {step.name === 'pin' && (
        <PinStep
          step={step}
          onSubmit={(pin) => submitPin(step, pin)}
          onExpire={() => setStep({ name: 'expired', address: step.challenge.endpoint })}
        />
      )}
      {step.name === 'expired' && (
        <EmptyState
          icon={TimerOff}
          tone="amber"
          title={t('expired.title')}
          message={t('expired.message')}
          action={{
            label: t('expired.action'),
            isLoading: renewPin.isPending,
            onPress: () => renewPin.run(step.address),
          }}
        />
      )}
      {step.name === 'locked' && (
        <LockedStep deadline={step.deadline} onEnd={() => renewPin.run(step.address)} />
      )}
      {step.name === 'paired' && (
        <EmptyState
          icon={CircleCheck}
          tone="green"
          title={t('success.title', { name: step.displayName })}
          message={t('success.message')}
          action={{ label: t('common:actions.done'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
