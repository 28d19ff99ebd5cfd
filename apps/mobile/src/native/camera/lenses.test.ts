import type { CameraDevice, DeviceType } from 'react-native-vision-camera';
import { listPhysicalLenses } from './lenses';

function createDevice(type: DeviceType, fields: Partial<CameraDevice> = {}) {
  const { physicalDevices = [] } = fields;
  const isVirtualDevice = physicalDevices.length > 0;
  return { type, position: 'back', physicalDevices, isVirtualDevice, ...fields } as CameraDevice;
}

function combine(type: DeviceType, physicalDevices: CameraDevice[], factors: number[]) {
  return createDevice(type, { physicalDevices, zoomLensSwitchFactors: factors });
}

const front = createDevice('wide-angle', { position: 'front' });
const ultraWide = createDevice('ultra-wide-angle');
const wide = createDevice('wide-angle');
const telephoto = createDevice('telephoto');

function listProDevices(telephotoFactor: number) {
  return [
    combine('triple', [ultraWide, wide, telephoto], [2, 2 * telephotoFactor]),
    combine('dual-wide', [ultraWide, wide], [2]),
    combine('dual', [wide, telephoto], [telephotoFactor]),
    createDevice('lidar-depth'),
    front,
    telephoto,
    wide,
    ultraWide,
  ];
}

const ULTRA_WIDE_LENS = { type: 'ultraWide', zoomFactor: 0.5, device: ultraWide };
const WIDE_LENS = { type: 'wide', zoomFactor: 1, device: wide };

describe('listPhysicalLenses', () => {
  it('finds only the back camera of a one-lens iPhone', () => {
    expect(listPhysicalLenses([front, wide])).toEqual([WIDE_LENS]);
  });

  it('finds 0.5× and 1× on a two-lens iPhone with an ultra-wide', () => {
    const devices = [front, combine('dual-wide', [ultraWide, wide], [2]), wide, ultraWide];
    expect(listPhysicalLenses(devices)).toEqual([ULTRA_WIDE_LENS, WIDE_LENS]);
  });

  it('finds 1× and 2× on a two-lens iPhone with a telephoto', () => {
    const devices = [front, combine('dual', [wide, telephoto], [2]), wide, telephoto];
    expect(listPhysicalLenses(devices)).toEqual([
      WIDE_LENS,
      { type: 'telephoto', zoomFactor: 2, device: telephoto },
    ]);
  });

  it.each([2.5, 3, 5])('finds the real factor of a three-lens iPhone’s %d× telephoto', (factor) => {
    expect(listPhysicalLenses(listProDevices(factor))).toEqual([
      ULTRA_WIDE_LENS,
      WIDE_LENS,
      { type: 'telephoto', zoomFactor: factor, device: telephoto },
    ]);
  });

  it('finds none without a back camera', () => {
    expect(listPhysicalLenses([front])).toEqual([]);
  });
});
