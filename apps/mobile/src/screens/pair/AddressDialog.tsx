import type { ComputerAddress } from '@portside/core';
import { parseComputerAddress } from '@portside/protocol';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { describeError } from '../../i18n/error-messages';
import { useAction } from '../../stores/use-action';

interface AddressFormProps {
  onSubmit: (address: ComputerAddress) => Promise<void>;
}

function AddressForm({ onSubmit }: AddressFormProps) {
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
    <>
      <TextField
        label={t('address.label')}
        placeholder={t('address.placeholder')}
        hint={t('address.hint')}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => connect.run()}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        keyboardType="numbers-and-punctuation"
        returnKeyType="go"
      />
      <Button label={t('address.connect')} isLoading={connect.isPending} onPress={connect.run} />
    </>
  );
}

interface AddressDialogProps extends AddressFormProps {
  isVisible: boolean;
  onClose: () => void;
}

/** For networks that block discovery. */
export function AddressDialog({ isVisible, onClose, onSubmit }: AddressDialogProps) {
  const { t } = useTranslation(['pair', 'common']);
  return (
    <Dialog
      isVisible={isVisible}
      icon={Keyboard}
      tone="purple"
      title={t('address.title')}
      closeLabel={t('common:actions.cancel')}
      onClose={onClose}
    >
      <AddressForm onSubmit={onSubmit} />
    </Dialog>
  );
}
