import type { PermissionName, PermissionStatus } from '@portside/core';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from './contexts';

export interface Permission {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  request: () => Promise<PermissionStatus>;
}

/** Reads the status again whenever the app becomes active, as after a visit to iPhone Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions, lifecycle, logError } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    function refreshStatus() {
      permissions.getStatus(name).then(setStatus, logError);
    }
    refreshStatus();
    return lifecycle.subscribe((state) => {
      if (state === 'active') refreshStatus();
    });
  }, [name, permissions, lifecycle, logError]);

  const request = useCallback(async () => {
    const nextStatus = await permissions.request(name);
    setStatus(nextStatus);
    return nextStatus;
  }, [name, permissions]);

  return { status, request };
}
