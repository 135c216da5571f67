export { doorName } from "@smartlock/client";
