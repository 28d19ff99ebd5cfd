import {
  dismissDamage,
  getFilename,
  listDamagedFiles,
  repairDamage,
  type DamagedFile,
} from '@portside/core';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { joinDetails } from '../../i18n/formatters';
import { useEngine } from '../../stores/contexts';
import { useAction } from '../../stores/use-action';
import { useDriveQuery } from '../../stores/use-drive-query';
import { useBusyReason } from '../../stores/use-targets';

/** A sheet is not virtualised. History lists every file of a check. */
const MAX_LISTED_FILE_COUNT = 50;

function DamagedFileRow({ file: { path, state, assetIds } }: { file: DamagedFile }) {
  const { t } = useTranslation('drive');
  const isRepairable = assetIds.length > 0;
  return (
    <Row
      icon={state === 'missing' ? FileQuestionMark : FileX}
      tone={isRepairable ? 'amber' : 'red'}
      title={getFilename(path)}
      subtitle={joinDetails(
        t(`damage.${state}`),
        t(isRepairable ? 'damage.onPhone' : 'damage.notOnPhone'),
      )}
      isSingleLine
      isFlush
    />
  );
}

/** What Check Drive or a restore found corrupted or missing, until it is repaired or dismissed. */
export function DamageNotice({ driveId }: { driveId: string }) {
  const { t } = useTranslation('drive');
  const engine = useEngine();
  const busyReason = useBusyReason();
  const query = useDriveQuery(
    useCallback(() => listDamagedFiles(engine, driveId), [engine, driveId]),
  );
  const files = query.value ?? [];
  const [isReviewing, setIsReviewing] = useState(false);
  const repair = useAction(() => {
    setIsReviewing(false);
    return repairDamage(engine, driveId, files);
  });
  const dismiss = useAction(async () => {
    setIsReviewing(false);
    await dismissDamage(engine, driveId);
    query.reload();
  });
  if (files.length === 0) return null;

  const repairableCount = files.filter((file) => file.assetIds.length > 0).length;
  const title = t('damage.title', { count: files.length });
  const outlook = repairableCount === files.length ? 'repairable' : 'partlyRepairable';
  const message = t(repairableCount === 0 ? 'damage.unrepairable' : `damage.${outlook}`);
  const unlistedCount = files.length - MAX_LISTED_FILE_COUNT;
  return (
    <>
      <Banner
        icon={TriangleAlert}
        title={title}
        message={message}
        action={{ label: t('damage.review'), onPress: () => setIsReviewing(true) }}
      />
      <Sheet
        isVisible={isReviewing}
        icon={TriangleAlert}
        tone="amber"
        title={title}
        onClose={() => setIsReviewing(false)}
        footer={
          repairableCount > 0 ? (
            <Button label={t('damage.repair')} disabledReason={busyReason} onPress={repair.run} />
          ) : (
            <Button label={t('damage.dismiss')} variant="secondary" onPress={dismiss.run} />
          )
        }
      >
        <Text color="secondary">{message}</Text>
        <View>
          {files.slice(0, MAX_LISTED_FILE_COUNT).map((file) => (
            <DamagedFileRow key={file.path} file={file} />
          ))}
        </View>
        {unlistedCount > 0 && (
          <Text color="secondary">{t('damage.more', { count: unlistedCount })}</Text>
        )}
      </Sheet>
    </>
  );
}
