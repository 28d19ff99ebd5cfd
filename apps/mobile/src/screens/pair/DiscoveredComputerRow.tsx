import type { ComputerAddress, DiscoveredComputer } from '@portside/core';
import Laptop from 'lucide-react-native/icons/laptop';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { useAction } from '../../stores/use-action';

interface DiscoveredComputerRowProps {
  computer: DiscoveredComputer;
  onChoose: (address: ComputerAddress) => Promise<void>;
}

export function DiscoveredComputerRow({ computer, onChoose }: DiscoveredComputerRowProps) {
  const { t } = useTranslation('pair');
  const choose = useAction(() => onChoose(computer));
  const content = {
    icon: Laptop,
    tone: 'purple',
    title: computer.displayName,
    subtitle: computer.host,
  } as const;
  return choose.isPending ? (
    <Row
      {...content}
      trailing={<Spinner label={t('nearby.connecting', { name: computer.displayName })} />}
    />
  ) : (
    <Row {...content} onPress={choose.run} />
  );
}
