import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createServiceDiscovery } from './discovery';
import { logError } from './log-error';

// The library's own JavaScript runs, on a mock of its native module.
jest.mock('react-native-zeroconf', () => {
  require('react-native').NativeModules.RNZeroconf = {
    scan: jest.fn(),
    stop: jest.fn(),
    checkLocalNetworkAccess: jest.fn(),
  };
  return jest.requireActual('react-native-zeroconf');
});
jest.mock('./log-error');

const nativeModule = NativeModules.RNZeroconf;
const RESOLVED_SERVICE = {
  name: 'Studio',
  fullName: 'Studio._portside._tcp.local.',
  host: 'studio.local.',
  port: 7443,
  addresses: ['fe80::1', '192.168.1.20'],
  txt: { id: 'a1' },
};

const lifecycleListeners = new Set();
const discovery = createServiceDiscovery({
  subscribe(listener) {
    lifecycleListeners.add(listener);
    return () => lifecycleListeners.delete(listener);
  },
});
let services;
let stopBrowsing;

function enterStates(...states) {
  for (const state of states) lifecycleListeners.forEach((listener) => listener(state));
}

beforeEach(() => {
  jest.resetAllMocks();
  stopBrowsing = discovery.browse('portside', (currentServices) => (services = currentServices));
});
afterEach(() => stopBrowsing());

test('browsing scans for the TCP service type', () => {
  expect(nativeModule.scan.mock.lastCall.slice(1, 4)).toEqual(['portside', 'tcp', 'local.']);
});

test('a service is listed from its resolution until its removal', () => {
  DeviceEventEmitter.emit('RNZeroconfFound', { name: 'Studio' });
  expect(services).toEqual([]);
  DeviceEventEmitter.emit('RNZeroconfResolved', RESOLVED_SERVICE);
  expect(services).toEqual([
    { name: 'Studio', host: '192.168.1.20', port: 7443, txt: { id: 'a1' } },
  ]);
  DeviceEventEmitter.emit('RNZeroconfRemove', { name: 'Studio' });
  expect(services).toEqual([]);
});

test('a service with no IPv4 address is reached by its host name', () => {
  DeviceEventEmitter.emit('RNZeroconfResolved', { ...RESOLVED_SERVICE, addresses: ['fe80::1'] });
  expect(services[0].host).toBe('studio.local');
});

test("the access check's own service is hidden", () => {
  DeviceEventEmitter.emit('RNZeroconfResolved', { ...RESOLVED_SERVICE, name: 'rnzeroconf-1A2B' });
  expect(services).toEqual([]);
});

test('the scan restarts after the background, but not after a system prompt', () => {
  enterStates('inactive', 'active');
  expect(nativeModule.scan).toHaveBeenCalledTimes(1);
  enterStates('inactive', 'background', 'active');
  expect(nativeModule.scan).toHaveBeenCalledTimes(2);
});

test('a failed scan is logged, and restarts when the app becomes active', () => {
  DeviceEventEmitter.emit('RNZeroconfError', { message: 'Denied', code: -65570, domain: 'DNSSD' });
  enterStates('active');
  expect(logError).toHaveBeenCalledWith(expect.objectContaining({ code: -65570 }));
  expect(nativeModule.scan).toHaveBeenCalledTimes(2);
});

test('unsubscribing stops the scan and its updates', () => {
  stopBrowsing();
  DeviceEventEmitter.emit('RNZeroconfResolved', RESOLVED_SERVICE);
  enterStates('background', 'active');
  expect(services).toEqual([]);
  expect(nativeModule.stop).toHaveBeenCalled();
  expect(nativeModule.scan).toHaveBeenCalledTimes(1);
});

test.each(['granted', 'denied', 'unknown'])('the access check reports %s', async (status) => {
  nativeModule.checkLocalNetworkAccess.mockResolvedValue(status);
  expect(await discovery.requestAccess()).toBe(status);
});

test('an access check that cannot run rejects with network', async () => {
  nativeModule.checkLocalNetworkAccess.mockRejectedValue(new Error('No service type'));
  await expect(discovery.requestAccess()).rejects.toMatchObject({ code: 'network' });
});
