import { z } from 'zod';

const addressSchema = z.object({
  scheme: z.enum(['https', 'http']),
  /** Lower case; an IPv6 address has no brackets. */
  host: z.string(),
  port: z.number(),
  /** Empty, or a prefix such as `/urbackup`. */
  path: z.string(),
});
export type ServerAddress = z.infer<typeof addressSchema>;

export const profileSchema = addressSchema.extend({
  id: z.string(),
  name: z.string(),
  username: z.string(),
  rememberPassword: z.boolean(),
  /** In any state but `signedIn`, only a typed password opens the server. */
  access: z.enum(['signedIn', 'signedOut', 'expired', 'refused']),
  lastTestAt: z.number(),
  lastTestResult: z.enum(['ok', 'auth', 'unreachable', 'notServer', 'cert']),
  serverVersion: z.string(),
  createdAt: z.number(),
});
export type ServerProfile = z.infer<typeof profileSchema>;
export type TestResult = ServerProfile['lastTestResult'];
export type LostAccess = 'expired' | 'refused';

/** The Server Form's fields, as typed. */
export interface ServerDraft {
  name: string;
  scheme: ServerAddress['scheme'];
  host: string;
  port: string;
  path: string;
  username: string;
  password: string;
}

/** The Server Form's fields, cleaned. */
export interface ServerInput extends ServerAddress {
  name: string;
  username: string;
  password: string;
}

/** Every client, or the ids of some; an empty list is no right at all. */
const rightSchema = z.union([z.literal('all'), z.array(z.number())]);
export type Right = z.infer<typeof rightSchema>;

const rightsSchema = z.object({
  status: rightSchema,
  progress: rightSchema,
  logs: rightSchema,
  settings: rightSchema,
  backups: rightSchema,
});
export type Rights = z.infer<typeof rightsSchema>;

const grantSchema = z.object({
  token: z.string(),
  rights: rightsSchema,
  /** Differs for every login, so it tells when the server may have restarted. */
  loginId: z.number(),
  /** How the password's characters became bytes when the server accepted it. */
  passwordEncoding: z.enum(['classic', 'utf8']),
});
/** What one successful login gives. */
export type Grant = z.infer<typeof grantSchema>;
export type PasswordEncoding = Grant['passwordEncoding'];

export const credentialSchema = z.object({
  /** The address and username that this belongs to; it is never sent to another. */
  account: z.string(),
  /** Null when "Remember password" is off. */
  password: z.string().nullable(),
  /** Null once signed out. */
  grant: grantSchema.nullable(),
});
export type Credential = z.infer<typeof credentialSchema>;

const serverFaultSchema = z.enum([
  'spaceExhausted',
  'spaceLow',
  'database',
  'storageFolder',
  'tempFolder',
  'virusScanner',
]);
export type ServerFault = z.infer<typeof serverFaultSchema>;

export const serverFactsSchema = z.object({
  filesOff: z.boolean(),
  imagesOff: z.boolean(),
  /** From the status reply. */
  faults: z.array(serverFaultSchema),
  /** From the last storage check, which only a manual refresh runs. */
  storageFaults: z.array(serverFaultSchema),
  /** Add this to the phone's clock to get the server's. */
  clockOffset: z.number(),
});
export type ServerFacts = z.infer<typeof serverFactsSchema>;
