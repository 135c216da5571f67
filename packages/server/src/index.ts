export type { RateLimits } from "./common/rateLimiter";
export { consoleMailer, smtpMailer, type Mail, type Mailer } from "./common/mail";
export type { PeerSocket } from "./realtime/peer";
export { createServer, type Server, type ServerOptions } from "./server";
export { backupDatabase } from "./storage/backup";
export type { DatabaseSetting } from "./storage/engine";
