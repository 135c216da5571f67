export { HelpersScreen as default } from "@/components/helpers/HelpersScreen";
