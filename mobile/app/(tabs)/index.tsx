export { LocksHome as default } from "@/components/locks/LocksHome";
