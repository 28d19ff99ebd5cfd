import type { PermissionStatus } from '@portside/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useEngine, useServices } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';

interface PhotoAccessActionsProps {
  status: PermissionStatus;
  requestAccess: () => Promise<unknown>;
}

export function PhotoAccessActions({ status, requestAccess }: PhotoAccessActionsProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const engine = useEngine();
  const { permissions } = useServices();
  const request = useAction(requestAccess);
  const openSettings = useAction(() => permissions.openSettings());
  const finish = useAction(() => engine.settings.update({ hasCompletedOnboarding: true }));

  switch (status) {
    case 'undetermined':
      return (
        <>
          <Button label={t('actions.allow')} isLoading={request.isPending} onPress={request.run} />
          <Button
            label={t('common:actions.notNow')}
            variant="plain"
            isCompact
            onPress={finish.run}
          />
        </>
      );
    case 'granted':
      return <Button label={t('actions.start')} onPress={finish.run} />;
    case 'limited':
    case 'denied':
      return (
        <>
          <Button label={t('common:actions.openSettings')} onPress={openSettings.run} />
          <Button
            label={t(status === 'limited' ? 'actions.continueLimited' : 'actions.continueDenied')}
            variant="plain"
            isCompact
            onPress={finish.run}
          />
        </>
      );
  }
}
