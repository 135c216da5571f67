export type { RateLimits } from "./rateLimiter";
export { consoleMailer, smtpMailer, type Mail, type Mailer } from "./mail";
export type { PeerSocket } from "./realtime/peer";
export { createServer, type Server, type ServerOptions } from "./server";
export { backupDatabase } from "./storage/backup";
export type { DatabaseSetting } from "./storage/engine";
