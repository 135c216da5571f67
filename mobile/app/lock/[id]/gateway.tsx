export { GatewayLinkScreen as default } from "@/components/gateways/GatewayLinkScreen";
