export { GiveAccessScreen as default } from "@/components/people/GiveAccessScreen";
