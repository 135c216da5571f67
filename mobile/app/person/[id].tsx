export { PersonScreen as default } from "@/components/people/PersonScreen";
