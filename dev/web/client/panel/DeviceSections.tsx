import type { PermissionName, PermissionStatus } from '@portside/core';
import type { PanelState } from '../../rpc/panel-api';
import { COMPANION_PATH } from '../../rpc/routes';
import { panelApi } from '../panel-connection';
import { DirectoryField, Section, SelectField, SwitchField } from './fields';

const DRIVE_SPEEDS = [2e6, 20e6, 40e6, 150e6, 400e6, null];
const DRIVE_CAPACITIES = [500e6, 1e9, 64e9, 500e9, 2e12, null];
const BATTERY_LEVELS_PCT = [5, 15, 25, 50, 80, 100];

const PERMISSION_LABELS: Record<PermissionName, string> = {
  photos: 'Photos',
  camera: 'Camera',
  microphone: 'Microphone',
  contacts: 'Contacts',
  notifications: 'Notifications',
};
const STATUS_LABELS: Record<PermissionStatus, string> = {
  undetermined: 'Not asked',
  granted: 'Allowed',
  limited: 'Limited',
  denied: 'Denied',
};

function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e12) return `${byteCount / 1e12} TB`;
  return byteCount >= 1e9 ? `${byteCount / 1e9} GB` : `${byteCount / 1e6} MB`;
}

export function DriveSection({ drive }: Pick<PanelState, 'drive'>) {
  return (
    <Section title="Drive">
      <SwitchField
        label="Plugged in"
        value={drive.isAttached}
        onChange={panelApi.setDriveAttached}
      />
      <SelectField
        label="Speed"
        value={drive.bytesPerSecond}
        options={DRIVE_SPEEDS}
        formatOption={(speed) => (speed === null ? 'Unlimited' : `${formatByteCount(speed)}/s`)}
        onChange={(bytesPerSecond) => panelApi.configureDrive({ bytesPerSecond })}
      />
      <SelectField
        label="Capacity"
        value={drive.totalBytes}
        options={DRIVE_CAPACITIES}
        formatOption={(capacity) => (capacity === null ? 'Real disk' : formatByteCount(capacity))}
        onChange={(totalBytes) => panelApi.configureDrive({ totalBytes })}
      />
      <DirectoryField label="Files are written to" directory={drive.directory} />
    </Section>
  );
}

export function PhoneSection({ battery, lifecycleState, libraryDirectory }: PanelState) {
  return (
    <Section title="iPhone">
      <SwitchField
        label="App in the foreground"
        value={lifecycleState !== 'background'}
        onChange={(isActive) => panelApi.setLifecycleState(isActive ? 'active' : 'background')}
      />
      <SelectField
        label="Battery"
        value={battery.levelPct}
        options={BATTERY_LEVELS_PCT}
        formatOption={(levelPct) => (levelPct === null ? 'Unknown' : `${levelPct}%`)}
        onChange={(levelPct) => panelApi.setBattery({ ...battery, levelPct })}
      />
      <SwitchField
        label="Charging"
        value={battery.isCharging}
        onChange={(isCharging) => panelApi.setBattery({ ...battery, isCharging })}
      />
      <DirectoryField label="Photos are read from" directory={libraryDirectory} />
    </Section>
  );
}

export function PermissionsSection({ permissions }: Pick<PanelState, 'permissions'>) {
  const statuses = Object.keys(STATUS_LABELS) as PermissionStatus[];
  return (
    <Section title="Permissions">
      {(Object.keys(PERMISSION_LABELS) as PermissionName[]).map((name) => (
        <SelectField
          key={name}
          label={PERMISSION_LABELS[name]}
          value={permissions[name]}
          options={statuses.filter(
            (status) => status !== 'limited' || name === 'photos' || name === 'contacts',
          )}
          formatOption={(status) => STATUS_LABELS[status]}
          onChange={(status) => panelApi.setPermission(name, status)}
        />
      ))}
    </Section>
  );
}

export function ComputerSection({ isOnline }: PanelState) {
  return (
    <Section title="Computer">
      <SwitchField label="On the same network" value={isOnline} onChange={panelApi.setOnline} />

      <div className="field">
        PIN and received files
        <a href={COMPANION_PATH} target="_blank" rel="noreferrer">
          Open companion
        </a>
      </div>
    </Section>
  );
}

export function PromptSection({ prompt }: Pick<PanelState, 'prompt'>) {
  return (
    <Section title="System prompt">
      <p>{prompt?.title ?? 'None is showing.'}</p>
      {prompt && (
        <div className="buttons">
          {prompt.buttons.map(({ label, answer }) => (
            <button key={label} onClick={() => void panelApi.answerPrompt(answer)}>
              {label}
            </button>
          ))}
        </div>
      )}
    </Section>
  );
}
