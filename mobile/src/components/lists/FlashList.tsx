// Screens take FlashList from here, since the web's needs a repair.
export { FlashList } from "@shopify/flash-list";
