export * from "./battery";
export * from "./denial";
export * from "./describe-schedule";
export * from "./door-time";
export * from "./name-order";
export * from "./names";
export * from "./parse-weekly";
export * from "./pin";
export { accept, Refusal } from "./refusal";
export * from "./schedule";
export * from "./schedule-draft";
export {
  isKnownZone,
  isSameZone,
  offsetAt,
  timeZoneSchema,
  zoneTable,
  type ZoneTable,
} from "./zone";
