import type { ErrorCode } from '@portside/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Banner } from '../../components/Banner';
import { describeErrorCode } from '../../i18n/error-messages';
import { HELP_TOPIC_BY_ERROR_CODE } from '../../navigation/help-topics';
import { HelpLink } from '../../navigation/HelpLink';

/** Why a drive or a computer cannot be used, with a link to the answer in Help. */
export function ErrorBanner({ errorCode }: { errorCode: ErrorCode }) {
  const topicId = HELP_TOPIC_BY_ERROR_CODE[errorCode];
  return (
    <Banner
      icon={TriangleAlert}
      message={describeErrorCode(errorCode)}
      link={topicId && <HelpLink topicId={topicId} tone="amber" />}
    />
  );
}
