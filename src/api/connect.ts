import type { Grant, ServerAddress } from '../types/server';
import { logIn } from './login';
import { encodingsToTry, stretchInSlices } from './passwordHash';
import type { StatusReply } from './replies/status';
import { ServerApi } from './serverApi';
import { nextLoginId, Session } from './session';
import { postAction } from './transport';
import { readVersion } from './version';

export interface Connection {
  grant: Grant;
  /** As the server spells it; empty if the server has no accounts. */
  username: string;
  version: string;
  status: StatusReply;
}

/** Signs in with a typed password and reads the status, which together prove a connection. */
export async function connect(
  address: ServerAddress,
  typedUsername: string,
  password: string,
): Promise<Connection> {
  const login = await logIn({
    post: (action, params) => postAction(address, action, params),
    stretch: stretchInSlices,
    // The web page stores names in lower case, and the server matches them exactly.
    usernames: [typedUsername, typedUsername.toLowerCase()],
    password,
    encodings: encodingsToTry(password),
  });
  const { username } = login;
  const grant = { ...login.grant, loginId: nextLoginId() };
  const session = new Session({ address, username, password, grant });
  const [status, version] = await Promise.all([
    new ServerApi(session).status(),
    readVersion(address),
  ]);
  return {
    grant: session.grant,
    username,
    version: version ?? `${status.minimumVersion} or later`,
    status,
  };
}
