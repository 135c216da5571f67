// The web's needs a repair, and has a file of its own.
export { FlashList } from "@shopify/flash-list";
