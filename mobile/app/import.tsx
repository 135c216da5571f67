export { ImportScreen as default } from "@/components/importing/ImportScreen";
