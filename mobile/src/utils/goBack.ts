import { router, type Href } from "expo-router";

/** A screen that was opened by its address has nothing under it, and gives way to `parent`. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
