import { catchErrorCode } from '@portside/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cloud from 'lucide-react-native/icons/cloud';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { TextLink } from '../../components/TextLink';
import { describeErrorCode } from '../../i18n/error-messages';
import { HelpLink } from '../../navigation/HelpLink';
import { useEngine, useServices } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { useSettings } from '../../stores/use-settings';

/** Says why the photo library cannot be read, and offers the remedy. */
export function BlockingNotice() {
  const { t } = useTranslation(['dashboard', 'common']);
  const { library } = useEngine();
  const { permissions } = useServices();
  const access = useStore(library.store, (state) => state.access);
  const errorCode = useStore(library.store, (state) => state.errorCode);
  const openSettings = useAction(() => permissions.openSettings());
  const listAssets = useAction(() => library.listAssets());
  const requestAccess = useAction(async () => {
    await permissions.request('photos');
    // A refusal is an answer, not a failure: the listing records it in `library.store`.
    await catchErrorCode(library.listAssets(), 'permissionDenied', []);
  });

  if (access === 'undetermined' || access === 'denied') {
    const action =
      access === 'denied'
        ? { label: t('common:actions.openSettings'), onPress: openSettings.run }
        : { label: t('access.undetermined.action'), onPress: requestAccess.run };
    return (
      <Banner
        icon={ImageOff}
        title={t(`access.${access}.title`)}
        message={t(`access.${access}.message`)}
        action={action}
      />
    );
  }
  if (errorCode === null) return null;
  return (
    <Banner
      icon={CircleAlert}
      tone="red"
      title={t('listingFailed')}
      message={describeErrorCode(errorCode)}
      action={{ label: t('common:actions.tryAgain'), onPress: listAssets.run }}
    />
  );
}

/** What qualifies the figures above them without preventing a backup. */
export function LibraryNotices() {
  const { t } = useTranslation('dashboard');
  const { library, overview, database } = useEngine();
  const { permissions } = useServices();
  const { downloadCloudOriginals } = useSettings();
  const isLimited = useStore(library.store, (state) => state.access === 'limited');
  const cloudOnlyCount = useStore(overview.store, ({ figures }) => figures?.cloudOnlyCount ?? 0);
  const hasSaveFailed = useStore(database.store, (state) => state.hasSaveFailed);
  const openSettings = useAction(() => permissions.openSettings());
  const selectMore = useAction(async () => {
    await permissions.selectMorePhotos();
    await library.listAssets();
  });

  return (
    <>
      {isLimited && (
        <Banner
          icon={Images}
          title={t('access.limited.title')}
          message={t('access.limited.message')}
          action={{ label: t('access.limited.select'), onPress: selectMore.run }}
          link={
            <TextLink
              label={t('access.limited.allowAll')}
              tone="amber"
              onPress={openSettings.run}
            />
          }
        />
      )}
      {hasSaveFailed && (
        <Banner icon={Smartphone} title={t('saveFailed.title')} message={t('saveFailed.message')} />
      )}
      {cloudOnlyCount > 0 && (
        <Banner
          icon={Cloud}
          tone="blue"
          title={t('cloudOnly.title', { count: cloudOnlyCount })}
          message={t(downloadCloudOriginals ? 'cloudOnly.downloaded' : 'cloudOnly.skipped')}
          link={<HelpLink topicId="icloudPhotos" />}
        />
      )}
    </>
  );
}
