import type { ReactElement, Ref } from "react";
import type { LayoutChangeEvent, View, ViewProps } from "react-native";
import { CellView } from "./CellView";

type Props = ViewProps & { ref: Ref<View>; index: number };

/**
 * A row can report its size after a search has shortened the list. FlashList then throws
 * (Shopify/flash-list#2291), which would end the app on a phone.
 */
export function Cell({ index: _index, onLayout, ...view }: Props): ReactElement {
  function report(event: LayoutChangeEvent): void {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!String(error).includes("not enough layouts")) throw error;
    }
  }
  return <CellView {...view} onLayout={report} />;
}
