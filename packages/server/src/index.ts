export { consoleMailer, smtpMailer, type Mail } from "./common/mail";
export { createServer, type Server, type ServerOptions } from "./server";
export { backupDatabase } from "./storage/backup";
export type { DatabaseSetting } from "./storage/engine";
