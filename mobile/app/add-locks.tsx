export { AddLocksScreen as default } from "@/components/people/give/AddLocksScreen";
