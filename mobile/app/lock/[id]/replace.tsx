export { ReplaceLock as default } from "@/components/locks-settings/replace/ReplaceLock";
