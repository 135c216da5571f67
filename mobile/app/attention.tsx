export { AttentionList as default } from "@/components/locks/AttentionList";
