export { TransferLockScreen as default } from "@/components/transfers/TransferLockScreen";
