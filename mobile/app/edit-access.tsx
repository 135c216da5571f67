export { EditAccessScreen as default } from "@/components/people/give/EditAccessScreen";
