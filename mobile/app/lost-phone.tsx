export { LostPhoneScreen as default } from "@/components/settings/lost-phone/LostPhoneScreen";
