import { router, type Href } from "expo-router";

/** A screen opened by its URL has no history to go back to, so `parent` replaces it. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
