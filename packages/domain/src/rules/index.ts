export * from "./battery";
export { DAY_MS, HOUR_MS, MINUTE_MS } from "./calendar";
export * from "./contact";
export * from "./csv";
export * from "./denial";
export * from "./describeSchedule";
export * from "./doorTime";
export * from "./instantOffer";
export * from "./instantTerms";
export * from "./lockClock";
export * from "./memo";
export * from "./nameOrder";
export * from "./names";
export * from "./parseWeekly";
export * from "./pin";
export { accept, Refusal } from "./refusal";
export * from "./schedule";
export * from "./scheduleDraft";
export * from "./words";
export {
  isKnownZone,
  isSameZone,
  isZoneTableOutdated,
  offsetAt,
  summariseZone,
  timeZoneSchema,
  ZONE_RULES,
  zoneName,
  zoneSummarySchema,
  zoneTable,
} from "./zone";
