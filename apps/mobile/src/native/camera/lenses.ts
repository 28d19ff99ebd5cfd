import type { Lens, LensType } from '@portside/core';
import type { CameraDevice, DeviceType } from 'react-native-vision-camera';

export interface PhysicalLens extends Lens {
  device: CameraDevice;
}

/** Ordered by focal length. `nominalFactor` applies when no virtual device includes the lens. */
const LENS_KINDS: readonly { type: LensType; deviceType: DeviceType; nominalFactor: number }[] = [
  { type: 'ultraWide', deviceType: 'ultra-wide-angle', nominalFactor: 0.5 },
  { type: 'wide', deviceType: 'wide-angle', nominalFactor: 1 },
  { type: 'telephoto', deviceType: 'telephoto', nominalFactor: 2 },
];

/** The zoom at which `virtualDevice` switches to a lens. Its widest lens, the first, is at 1. */
function getSwitchFactor(virtualDevice: CameraDevice, deviceType: DeviceType): number | undefined {
  const index = virtualDevice.physicalDevices.findIndex((device) => device.type === deviceType);
  return [1, ...virtualDevice.zoomLensSwitchFactors][index];
}

/** Only a virtual device that combines a lens with the wide one tells their ratio. */
function findZoomFactor(devices: CameraDevice[], deviceType: DeviceType): number | undefined {
  for (const device of devices.filter(({ isVirtualDevice }) => isVirtualDevice)) {
    const factor = getSwitchFactor(device, deviceType);
    const wideFactor = getSwitchFactor(device, 'wide-angle');
    if (factor && wideFactor) return Math.round((factor / wideFactor) * 10) / 10;
  }
  return undefined;
}

/** Never a virtual device, which would crop one lens in place of switching to another. */
export function listPhysicalLenses(devices: readonly CameraDevice[]): PhysicalLens[] {
  const backDevices = devices.filter((device) => device.position === 'back');
  return LENS_KINDS.flatMap(({ type, deviceType, nominalFactor }) => {
    const device = backDevices.find((it) => it.type === deviceType && !it.isVirtualDevice);
    if (!device) return [];
    return { type, device, zoomFactor: findZoomFactor(backDevices, deviceType) ?? nominalFactor };
  });
}
