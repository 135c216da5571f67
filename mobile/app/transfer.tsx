export { TransferChosenScreen as default } from "@/components/transfers/TransferLockScreen";
