export { count as countOf } from "@smartlock/domain";
