import { z } from "zod";
import {
  accountSchema,
  bytes32Schema,
  sealedSecretSchema,
  signedInDeviceSchema,
} from "../entities";
import { emailSchema, personNameSchema } from "../rules";
import { doneSchema, type Route } from "./route";

export const mailedCodeSchema = z.string().regex(/^\d{6}$/, "The code has six digits.");
/** A secret derived from the password or recovery key, and the account key wrapped by the same. */
const wrappedKeySchema = z.object({
  secret: bytes32Schema,
  account_key_enc: sealedSecretSchema,
  /** Of the `rewrapClaim`, by the account's key pair. */
  signature: z.base64().length(88),
});
const newKeysSchema = z.object({ public_key: bytes32Schema, account_key_enc: sealedSecretSchema });
const credentialsSchema = z.object({
  email: emailSchema,
  secret: bytes32Schema,
  device_name: personNameSchema,
});
const signedInSchema = z.object({
  status: z.literal("signed_in"),
  token: z.string(),
  account: accountSchema,
  account_key_enc: sealedSecretSchema,
});

export const accountRoutes = {
  signIn: {
    method: "POST",
    path: "/auth/signin",
    summary: "Sign in. An unknown address is mailed a code; with it and keys, it gets a profile",
    open: true,
    body: credentialsSchema.extend({
      code: mailedCodeSchema.optional(),
      keys: newKeysSchema.optional(),
    }),
    reply: z.union([signedInSchema, z.object({ status: z.literal("code_sent") })]),
  },
  recover: {
    method: "POST",
    path: "/auth/recover",
    summary: "Sign in by recovery key; the account key comes wrapped by it",
    open: true,
    body: credentialsSchema,
    reply: signedInSchema,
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
  signOut: {
    method: "POST",
    path: "/auth/signout",
    summary: "End this session",
    unsigned: true,
    reply: doneSchema,
  },
  editAccount: {
    method: "PATCH",
    path: "/account",
    summary: "Set the display name",
    body: z.object({ display_name: personNameSchema }),
    reply: accountSchema,
  },
  setPassword: {
    method: "PUT",
    path: "/account/password",
    summary: "Set a new password and sign the other devices out",
    body: wrappedKeySchema,
    reply: doneSchema,
  },
  setRecoveryKey: {
    method: "PUT",
    path: "/account/recovery-key",
    summary: "Replace the recovery key",
    body: wrappedKeySchema,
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
