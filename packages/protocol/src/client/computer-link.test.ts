import { expect, it, vi } from 'vitest';
import {
  createTemporaryDirectory,
  createTestPhone,
  startPairedComputer,
  startTestComputer,
} from '../../../../test/network/companion-fixture';

it('lists advertised computers, and leaves out malformed services', async () => {
  const { companion } = await startTestComputer();
  const { service, computerId, port } = companion;
  const { link, controls } = createTestPhone();
  controls.discovery.setServices([service, { ...service, txt: {} }, { ...service, host: 'a/b' }]);
  const computers = await new Promise((resolve) => link.browse(resolve));
  expect(computers).toEqual([{ id: computerId, displayName: 'Studio', host: '127.0.0.1', port }]);
});

it('refuses another computer at the paired address', async () => {
  const configurationDirectory = createTemporaryDirectory();
  const { computer, phone } = await startPairedComputer();
  await computer.restart({ configurationDirectory });
  phone.controls.network.closeConnections();
  await expect(phone.link.connect(phone.endpoint, phone.sharedKey)).rejects.toMatchObject({
    code: 'certificateChanged',
  });
});

it('connects to the paired computer at a new address', async () => {
  const { computer, phone } = await startPairedComputer();
  await computer.restart({ port: 0 });
  const target = await phone.link.connect(
    { ...phone.endpoint, ...computer.getAddress() },
    phone.sharedKey,
  );
  expect(await target.isConnected()).toBe(true);
});

it('treats a restarted companion as another connection', async () => {
  const { computer, phone } = await startPairedComputer();
  await computer.restart();
  phone.controls.network.closeConnections();
  expect(await phone.target.isConnected()).toBe(false);
});

it('rejects with network while the phone is offline', async () => {
  const { phone } = await startPairedComputer();
  phone.controls.network.configure({ isOnline: false });
  await expect(phone.target.getCapacity()).rejects.toMatchObject({ code: 'network' });
  expect(await phone.target.isConnected()).toBe(false);
});

it('unpairs from a computer that has removed the phone already', async () => {
  const { computer, phone } = await startPairedComputer();
  await computer.companion.removePhone(phone.identity.installationId);
  await expect(phone.link.unpair(phone.endpoint, phone.sharedKey)).resolves.toBeUndefined();
});

it.each([
  ['a web page', '<html></html>'],
  [
    'a later version',
    JSON.stringify({
      protocolVersion: 2,
      computerId: 'a',
      name: 'a',
      pairingId: 'a',
      expiresInSec: 1,
    }),
  ],
])('rejects with protocolMismatch when the host answers with %s', async (_, body) => {
  const { link, services, identity } = createTestPhone();
  vi.spyOn(services.transport, 'sendRequest').mockResolvedValue({ status: 200, headers: {}, body });
  await expect(link.startPairing({ host: '127.0.0.1', port: 1 }, identity)).rejects.toMatchObject({
    code: 'protocolMismatch',
  });
});
