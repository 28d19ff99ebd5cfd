import { z } from 'zod';

export const videoQualitySchema = z.enum(['1080p', '4K']);
export type VideoQuality = z.infer<typeof videoQualitySchema>;

export const BATTERY_PAUSE_RANGE_PCT = { min: 10, max: 50 } as const;
export const KEEP_RECENT_DAY_COUNTS = [30, 90, 365] as const;

export const settingsSchema = z.object({
  deleteAfterTransfer: z.boolean(),
  autoBackupOnConnect: z.boolean(),
  batteryPausePct: z.int().min(BATTERY_PAUSE_RANGE_PCT.min).max(BATTERY_PAUSE_RANGE_PCT.max),
  videoQuality: videoQualitySchema,
  fullBackupScope: z.object({
    photos: z.boolean(),
    videos: z.boolean(),
    contacts: z.boolean(),
    files: z.boolean(),
  }),
  backgroundBackup: z.boolean(),
  /** What Delete After Transfer leaves on the phone. */
  keepOnPhone: z.object({
    favorites: z.boolean(),
    recentDayCount: z.literal(KEEP_RECENT_DAY_COUNTS).nullable(),
  }),
  downloadCloudOriginals: z.boolean(),
  hasCompletedOnboarding: z.boolean(),
  /** Browsing shows the local network prompt, so it waits until the user has asked for a computer. */
  hasRequestedNetworkAccess: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  deleteAfterTransfer: false,
  autoBackupOnConnect: true,
  batteryPausePct: 20,
  videoQuality: '1080p',
  fullBackupScope: { photos: true, videos: true, contacts: true, files: true },
  backgroundBackup: true,
  keepOnPhone: { favorites: false, recentDayCount: null },
  downloadCloudOriginals: false,
  hasCompletedOnboarding: false,
  hasRequestedNetworkAccess: false,
};
