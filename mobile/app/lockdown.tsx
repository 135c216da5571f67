export { LockdownScreen as default } from "@/components/lockdown/LockdownScreen";
