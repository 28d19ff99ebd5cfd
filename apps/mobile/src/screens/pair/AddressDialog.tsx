import type { ComputerAddress } from '@portside/core';
import { parseComputerAddress } from '@portside/protocol';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { describeError } from '../../i18n/error-messages';
import { useAction } from '../../stores/use-action';

interface AddressDialogProps {
  onSubmit: (address: ComputerAddress) => Promise<void>;
  onClose: () => void;
}

/** For networks that block discovery. Mounted only while it is open, so that it starts empty. */
export function AddressDialog({ onSubmit, onClose }: AddressDialogProps) {
  const { t } = useTranslation('pair');
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const connect = useAction(async () => {
    const address = parseComputerAddress(text);
    setError(address ? undefined : t('address.invalid'));
    if (address)
      await onSubmit(address).catch((failure: unknown) => setError(describeError(failure)));
  });
  return (
    <Dialog
      isVisible
      icon={Keyboard}
      tone="purple"
      title={t('address.title')}
      action={{ label: t('address.connect'), isLoading: connect.isPending, onPress: connect.run }}
      onClose={onClose}
    >
      {/* Uncontrolled: a `value` would reach the overlay one render late, and move the caret. */}
      <TextField
        label={t('address.label')}
        placeholder={t('address.placeholder')}
        hint={t('address.hint')}
        error={error}
        onChangeText={setText}
        onSubmitEditing={() => connect.run()}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        keyboardType="numbers-and-punctuation"
        returnKeyType="go"
      />
    </Dialog>
  );
}
