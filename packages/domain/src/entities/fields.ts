import { z } from "zod";

export const idSchema = z.uuid().lowercase();
/** Milliseconds since 1970, UTC. */
export const instantSchema = z.int().min(0).max(253_402_300_799_999);
export const counterSchema = z.int().min(0);
export const hardwareIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9][A-Za-z0-9:_.-]{0,23}$/, "A hardware ID is 1–24 letters, digits or dashes.");
export const keyIdSchema = z.string().regex(/^[0-9a-f]{16}$/);
/** 32 bytes in base64: a public key, a report key, a derived secret or a hash. */
export const bytes32Schema = z.base64().regex(/^[^=]{43}=$/);
export const sealedSecretSchema = z.base64().min(1).max(512);
export const sealedMessageSchema = z.base64().min(1).max(21_848);
/** A lock's MAC, under its admin key, of something that it said. */
export const lockProofSchema = z.string().regex(/^[A-Za-z0-9+/]{8}$/);
