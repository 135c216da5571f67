export { LogsScreen as default } from "@/components/logs/LogsScreen";
