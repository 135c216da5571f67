export { RoundScreen as default } from "@/components/helpers/RoundScreen";
