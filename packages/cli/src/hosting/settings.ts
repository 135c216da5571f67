import { emailSchema, Refusal } from "@smartlock/domain";
import type { DatabaseSetting, ServerOptions } from "@smartlock/server";
import { hostname } from "node:os";
import { join } from "node:path";
import { z } from "zod";

const LOG_LEVELS = ["error", "warn", "info"];
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal("loopback")]);

// These never quote the value, which can hold a password.
function refuse(message: string): never {
  throw new Refusal("setting", message);
}

export function sqliteIn(folder: string): DatabaseSetting {
  return { sqlite: join(folder, "smartlock.sqlite") };
}

export function readDatabase({ DATABASE_URL }: NodeJS.ProcessEnv, folder: string): DatabaseSetting {
  if (!DATABASE_URL) return sqliteIn(folder);
  if (/^postgres(?:ql)?:\/\//.test(DATABASE_URL)) return { postgres: DATABASE_URL };
  return refuse("DATABASE_URL must look like postgres://user:password@host/name.");
}

export function readMail(env: NodeJS.ProcessEnv): { url: string; from: string } | null {
  const { SMTP_URL: url, MAIL_FROM: from } = env;
  if (from && !emailSchema.safeParse(/^[^<>\r\n]*<(.+)>$/.exec(from)?.[1] ?? from).success) {
    refuse('MAIL_FROM must look like locks@example.com or "Locks <locks@example.com>".');
  }
  if (!url) return null;
  if (!/^smtps?:\/\/./.test(url) || !URL.canParse(url)) {
    refuse("SMTP_URL must look like smtps://user:password@host or smtp://host:587.");
  }
  const account = emailSchema.safeParse(new URL(url).username.replace("%40", "@")).data;
  return { url, from: from || `Smart Lock Manager <${account ?? `smartlock@${hostname()}`}>` };
}

/** Never "trust everyone": a client could then name its own address and pass the rate limits. */
export function readTrustProxy({ TRUST_PROXY }: NodeJS.ProcessEnv): ServerOptions["trustProxy"] {
  if (!TRUST_PROXY) return false;
  if (/^\d$/.test(TRUST_PROXY)) return Number(TRUST_PROXY);
  const proxies = TRUST_PROXY.split(",").map((proxy) => proxy.trim());
  if (proxies.every((proxy) => proxySchema.safeParse(proxy).success)) return proxies;
  return refuse(
    "TRUST_PROXY must be the number of proxies in front, or their addresses, such as 10.0.0.0/8,::1."
  );
}

/** Entries are addresses or domains. A domain may be written with `@` or `*@` before it. */
export function readSignUp({ SIGN_UP }: NodeJS.ProcessEnv): ServerOptions["signUp"] {
  if (!SIGN_UP?.trim()) return undefined;
  return (SIGN_UP.toLowerCase().match(/[^\s,;]+/g) ?? []).map((typed) => {
    const entry = typed.replace(/^\*?@/, "");
    if (emailSchema.safeParse(entry.includes("@") ? entry : `name@${entry}`).success) return entry;
    return refuse("SIGN_UP must list addresses and domains, such as ada@example.com,example.org.");
  });
}

export function readLogLevel({ LOG_LEVEL }: NodeJS.ProcessEnv): string {
  const level = LOG_LEVEL?.toLowerCase() || "warn";
  return LOG_LEVELS.includes(level) ? level : refuse("LOG_LEVEL must be error, warn or info.");
}
