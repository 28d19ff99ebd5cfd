import { useState } from 'react';
import { useStore } from 'zustand';
import { useEngine } from '../../stores/contexts';
import { DriveBrowser } from './DriveBrowser';
import { NoDrive } from './NoDrive';

export function DriveScreen() {
  const { drives } = useEngine();
  const connection = useStore(drives.store, (state) => state.connection);
  // It outlives the connection, so that a drive that is plugged back in opens where it was.
  const [location, setLocation] = useState<{ driveId: string; directory: string } | null>(null);
  if (connection && connection.driveId !== location?.driveId) {
    setLocation({ driveId: connection.driveId, directory: '' });
  }

  if (!connection || !location) return <NoDrive unpluggedDriveId={location?.driveId ?? null} />;
  return (
    <DriveBrowser
      key={location.driveId}
      connection={connection}
      directory={location.directory}
      onOpenDirectory={(directory) => setLocation({ ...location, directory })}
    />
  );
}
