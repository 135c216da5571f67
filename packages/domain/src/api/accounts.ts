import { z } from "zod";
import {
  accountSchema,
  bytes32Schema,
  idSchema,
  sealedSecretSchema,
  signedInDeviceSchema,
} from "../entities";
import { emailSchema, personNameSchema } from "../rules";
import { doneSchema, type Route } from "./route";

/** As many as fit a keychain entry beside the session. */
export const MAX_PAST_ACCOUNT_KEYS = 12;

export const mailedCodeSchema = z.string().regex(/^\d{6}$/, "The code has six digits.");
/** A secret derived from the password or recovery key, and the account key wrapped by the same. */
const wrappedKeySchema = z.object({ secret: bytes32Schema, account_key_enc: sealedSecretSchema });
/** The account's earlier keys, sealed under its current one. */
const pastKeysSchema = z.base64().min(1).max(1024);
const newKeysSchema = z.object({ public_key: bytes32Schema, account_key_enc: sealedSecretSchema });
const credentialsSchema = z.object({
  email: emailSchema,
  secret: bytes32Schema,
  device_name: personNameSchema,
});
/** What a device that the server stopped accepting still holds, with the key wrapped by the typed password. */
const keptKeySchema = newKeysSchema.extend({
  ...accountSchema.pick({ recovery: true, key_replaced_at: true }).shape,
  account_id: idSchema,
  past_keys_enc: pastKeysSchema,
  /** Of the `keptKeyClaim`, by that key and by each earlier one. */
  signatures: z.array(z.base64().length(88)).max(MAX_PAST_ACCOUNT_KEYS + 1),
});
export type KeptKey = z.infer<typeof keptKeySchema>;
const signedInSchema = z.object({
  status: z.literal("signed_in"),
  token: z.string(),
  account: accountSchema,
  account_key_enc: sealedSecretSchema,
  past_keys_enc: pastKeysSchema.nullable(),
});
/** A code was mailed: the address is new, or the server was restored from a backup. */
const signInReplySchema = z.union([
  signedInSchema,
  z.object({ status: z.enum(["code_sent", "restored"]) }),
]);

const credentialChangeSchema = z
  .object({
    id: idSchema,
    /** The present password's or recovery key's secret, or the code mailed for this device. */
    check: z.union([z.object({ secret: bytes32Schema }), z.object({ code: mailedCodeSchema })]),
    password: wrappedKeySchema.optional(),
    recovery: wrappedKeySchema.optional(),
    /** A new account key, which `password` and `recovery` then wrap. */
    key: z.object({ public_key: bytes32Schema, past_keys_enc: pastKeysSchema }).optional(),
  })
  .refine(
    ({ password, recovery, key }) => (key ? password && recovery : password || recovery),
    "Send a new password or recovery key, and both with a new account key."
  );

export const accountRoutes = {
  signIn: {
    method: "POST",
    path: "/auth/signin",
    summary: "Sign in. An unknown address is mailed a code; with it and keys, it gets a profile",
    open: true,
    body: credentialsSchema.extend({
      code: mailedCodeSchema.optional(),
      keys: newKeysSchema.optional(),
      kept: keptKeySchema.optional(),
    }),
    reply: signInReplySchema,
  },
  recover: {
    method: "POST",
    path: "/auth/recover",
    summary: "Sign in by recovery key; the account key comes wrapped by it",
    open: true,
    body: credentialsSchema.extend({ code: mailedCodeSchema.optional() }),
    reply: signInReplySchema,
  },
  requestReset: {
    method: "POST",
    path: "/auth/reset-code",
    summary: "Mail a code for a password reset",
    open: true,
    body: z.object({ email: emailSchema }),
    reply: doneSchema,
  },
  reset: {
    method: "POST",
    path: "/auth/reset",
    summary: "Give an account that owns no locks a new password and keys, and sign its devices out",
    open: true,
    body: credentialsSchema.extend({ code: mailedCodeSchema, keys: newKeysSchema }),
    reply: signedInSchema,
  },
  checkSignedOut: {
    method: "POST",
    path: "/auth/signed-out",
    summary: "Ask whether a refused token was signed out on purpose, or is only unknown",
    open: true,
    body: z.object({ token_hash: bytes32Schema }),
    reply: z.object({ on_purpose: z.boolean() }),
  },
  signOut: {
    method: "POST",
    path: "/auth/signout",
    summary: "End this session",
    unsigned: true,
    reply: doneSchema,
  },
  getAccount: {
    method: "GET",
    path: "/account",
    summary: "Read the account",
    reply: accountSchema,
  },
  editAccount: {
    method: "PATCH",
    path: "/account",
    singleUse: true,
    summary: "Set the display name",
    body: z.object({ display_name: personNameSchema }),
    reply: accountSchema,
  },
  requestChangeCode: {
    method: "POST",
    path: "/account/code",
    summary: "Mail a code that stands in for a forgotten password on this device",
    reply: doneSchema,
  },
  changeCredentials: {
    method: "PUT",
    path: "/account/credentials",
    singleUse: true,
    summary: "Replace the password (which signs other devices out), recovery key or account key",
    body: credentialChangeSchema,
    reply: accountSchema,
  },
  listDevices: {
    method: "GET",
    path: "/account/devices",
    summary: "List signed-in devices",
    reply: z.array(signedInDeviceSchema),
  },
  signOutDevice: {
    method: "DELETE",
    path: "/account/devices/:id",
    summary: "Sign a device out",
    reply: doneSchema,
  },
  checkPassword: {
    method: "POST",
    path: "/account/password-check",
    summary: "Check the password, before steps that cannot be undone",
    body: z.object({ secret: bytes32Schema }),
    reply: doneSchema,
  },
  deleteAccount: {
    method: "POST",
    path: "/account/deletion",
    summary: "Erase an account that owns no locks, given its password",
    body: z.object({ secret: bytes32Schema }),
    reply: doneSchema,
  },
} satisfies Record<string, Route>;
