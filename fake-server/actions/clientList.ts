import type { RightDomain } from '../accounts';
import type { Client } from '../client';
import type { Encoded } from '../wire';
import type { Call } from './call';

export function visibleClients(call: Call, domain: RightDomain): Client[] {
  const covers = call.rights.covering(domain);
  return call.world.clients.all().filter(client => covers(client.id));
}

export const idAndName = ({ id, name }: Client): object => ({ id, name });

/** A list of the clients that one right covers, cached under `name`. */
export function clientList(
  call: Call,
  name: string,
  domain: RightDomain,
  build: (clients: Client[]) => unknown[] = clients => clients.map(idAndName),
): Encoded {
  return call.world.clients.cachedList(
    `${name} ${call.rights.text(domain)}`,
    () => build(visibleClients(call, domain)),
  );
}
