import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface FailureScreenProps {
  title: string;
  message: string;
  action: ButtonProps;
}

export function FailureScreen(props: FailureScreenProps) {
  return (
    <Screen>
      <EmptyState icon={TriangleAlert} tone="amber" {...props} />
    </Screen>
  );
}
