export { MyAccessScreen as default } from "@/components/access/MyAccessScreen";
