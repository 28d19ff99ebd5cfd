import { execFileSync, spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

export const ADDRESSES = { computer: '10.77.0.1', phone: '10.77.0.2' };
type Side = keyof typeof ADDRESSES;

const runIp = (command: string) => execFileSync('ip', command.split(' '));
const getNamespace = (side: string) => `portside-${side}-${process.pid}`;

/** Two network namespaces joined by one veth pair. No packet can leave them. Needs root. */
export function createNetwork() {
  const children: ChildProcess[] = [];
  const [computer, phone] = [getNamespace('computer'), getNamespace('phone')];
  runIp(`netns add ${computer}`);
  runIp(`netns add ${phone}`);
  runIp(`-n ${computer} link add lan type veth peer name lan netns ${phone}`);
  for (const [side, address] of Object.entries(ADDRESSES)) {
    const commands = [
      `address add ${address}/24 dev lan`,
      'link set lo up',
      'link set lan up',
      'route add 224.0.0.0/4 dev lan',
    ];
    for (const command of commands) runIp(`-n ${getNamespace(side)} ${command}`);
  }

  return {
    startProcess(side: Side, command: string[], options: SpawnOptions = {}) {
      const child = spawn('ip', ['netns', 'exec', getNamespace(side), ...command], {
        stdio: ['pipe', 'pipe', 'inherit'],
        ...options,
      });
      children.push(child);
      const run = { child, output: '', exit: once(child, 'close') };
      child.stdout.setEncoding('utf8').on('data', (text) => (run.output += text));
      return run;
    },

    changeAddress(side: Side, address: string) {
      runIp(`-n ${getNamespace(side)} -4 address flush dev lan`);
      runIp(`-n ${getNamespace(side)} address add ${address}/24 dev lan`);
      runIp(`-n ${getNamespace(side)} route replace 224.0.0.0/4 dev lan`);
    },

    async remove() {
      const running = children.filter((child) => child.kill());
      await Promise.all(running.map((child) => once(child, 'exit')));
      runIp(`netns delete ${computer}`);
      runIp(`netns delete ${phone}`);
    },
  };
}
