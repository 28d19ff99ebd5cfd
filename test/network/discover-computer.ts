// Runs in the phone's namespace: prints the first computer that the client discovers.
import type { ServiceDiscovery } from '@portside/core';
import { createComputerLink } from '@portside/protocol';
import { Bonjour } from 'bonjour-service';

const discovery: ServiceDiscovery = {
  requestAccess: async () => 'granted',
  browse(type, listener) {
    const bonjour = new Bonjour();
    bonjour.find({ type }, ({ name, addresses, port, txt }) => {
      listener([{ name, host: addresses[0], port, txt }]);
    });
    return () => bonjour.destroy();
  },
};

createComputerLink({ discovery }).browse(([computer]) => {
  process.stdout.write(JSON.stringify(computer), () => process.exit());
});
