export { GroupList as default } from "@/components/groups/GroupList";
