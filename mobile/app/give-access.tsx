export { GiveAccessScreen as default } from "@/components/people/give/GiveAccessScreen";
