import type { Drive } from '@portside/core';
import { spacing } from '@portside/theme';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useBottomInset } from '../../components/screen-insets';
import { createThemedStyles } from '../../components/theme';
import { useEngine, useViews } from '../../stores/contexts';
import { BlockerNotice } from './BlockerNotice';
import { DriveStatus } from './DriveStatus';
import { FocusArea } from './FocusArea';
import { LastCaptureButton } from './LastCaptureButton';
import { LensChips } from './LensChips';
import { cameraSizes } from './metrics';
import { ModeSwitch } from './ModeSwitch';
import { NoSoundNotice } from './NoSoundNotice';
import { OutcomeNotice } from './OutcomeNotice';
import { QualityButton } from './QualityButton';
import { RecordingTimer } from './RecordingTimer';
import { Shutter } from './Shutter';

interface CameraViewProps {
  drive: Drive;
  isMicrophoneDenied: boolean;
}

/** The viewfinder fills the screen. While a clip is recorded, only its timer and Stop remain. */
export function CameraView({ drive, isMicrophoneDenied }: CameraViewProps) {
  const styles = useStyles();
  const { Viewfinder } = useViews();
  const { capture } = useEngine();
  const isVideoMode = useStore(capture.store, (state) => state.mode === 'video');
  const activity = useStore(capture.store, (state) => state.activity);
  const blocker = useStore(capture.store, (state) => state.blocker);
  const stopReason = useStore(capture.files.store, (state) => state.outcome?.file.stopReason);
  // The notice about a clip that a full drive or an interruption stopped already names the blocker.
  const hasBlockerNotice = activity === 'idle' && blocker !== stopReason;
  const isRecording = activity === 'recording';
  const hasControls = !isVideoMode || activity === 'idle';
  const paddingBottom = useBottomInset() + spacing.md;

  return (
    <View style={styles.fill}>
      <Viewfinder style={StyleSheet.absoluteFill} />
      {activity === 'takingPhoto' && <View style={[StyleSheet.absoluteFill, styles.dimmed]} />}
      <FocusArea />
      <DriveStatus drive={drive} />
      <View style={styles.middle}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.noticeList}
          contentContainerStyle={styles.notices}
        >
          {isRecording && <RecordingTimer />}
          <OutcomeNotice hasDrive />
          {hasBlockerNotice && <BlockerNotice />}
          {isVideoMode && isMicrophoneDenied && <NoSoundNotice isCompact={!hasControls} />}
        </ScrollView>
      </View>
      {hasControls && <LensChips />}
      <View style={[styles.panel, hasControls && styles.dimmed, { paddingBottom }]}>
        {hasControls && <ModeSwitch />}
        <View style={styles.shutterRow}>
          <View style={styles.side}>{hasControls && <LastCaptureButton driveId={drive.id} />}</View>
          <Shutter />
          <View style={styles.side}>{hasControls && isVideoMode && <QualityButton />}</View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  middle: { flex: 1, paddingVertical: spacing.sm, pointerEvents: 'box-none' },
  noticeList: { flexGrow: 0 },
  notices: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  panel: { gap: spacing.xs, paddingTop: spacing.xs },
  dimmed: { backgroundColor: colors.overlay },
  shutterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xxl,
  },
  side: { width: cameraSizes.sideControl },
}));
