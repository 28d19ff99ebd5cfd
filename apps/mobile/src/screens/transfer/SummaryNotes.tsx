import type { TransferSession } from '@portside/core';
import { spacing } from '@portside/theme';
import Cloud from 'lucide-react-native/icons/cloud';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconNote, type IconNoteProps } from '../../components/IconNote';
import { useEngine } from '../../stores/contexts';
import { getSessionCategory } from '../../stores/session-messages';
import { useAttachedDrive } from '../../stores/use-targets';

interface SummaryNotesProps {
  session: TransferSession;
  /** For a session in History, which says nothing about the drive's present state. */
  isPast?: boolean;
}

export function SummaryNotes({ session, isPast }: SummaryNotesProps) {
  const { t } = useTranslation('transfer');
  const { itemsSkipped, itemsLeftOut, itemsCloudOnly, targetId, targetName } = session;
  const category = getSessionCategory(session.kind);
  const isAttached = useAttachedDrive()?.id === targetId;
  const isNeededForDeletion = useStore(
    useEngine().backups.pendingDeletion.store,
    ({ pending }) => pending?.request.targetId === targetId,
  );

  const notes: IconNoteProps[] = [];
  if (itemsLeftOut > 0)
    notes.push({
      icon: HardDrive,
      tone: 'amber',
      text: t('notes.leftOut', { count: itemsLeftOut }),
    });
  for (const note of new Set(session.notes))
    notes.push({ icon: Info, tone: 'amber', text: t(`notes.${note}`) });
  if (itemsCloudOnly > 0)
    notes.push({ icon: Cloud, text: t('notes.cloudOnly', { count: itemsCloudOnly }) });
  if (itemsSkipped > 0 && category !== 'verify')
    notes.push({ icon: CopyCheck, text: t(`notes.skipped.${category}`, { name: targetName }) });
  // After an error, the last writes may not have been flushed.
  if (!isPast && isAttached && !isNeededForDeletion && session.errorCode === null)
    notes.push({ icon: Unplug, tone: 'green', text: t('notes.safeToUnplug') });

  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      {notes.map((note) => (
        <IconNote key={note.text} {...note} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm },
});
