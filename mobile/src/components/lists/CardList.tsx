import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useState, type ReactElement, type Ref } from "react";
import { Entrance } from "@/components/ui";
import { useTheme, type Space } from "@/themes";
import { Cell } from "./Cell";

/** About a screenful. */
const ENTERING_ROWS = 8;

interface Props<Item> extends Omit<FlashListProps<Item>, "renderItem"> {
  drawRow: (item: Item) => ReactElement;
  gapAfter?: (item: Item) => Space;
  /** What is listed, such as a search's words. When it changes the list starts afresh. */
  subject?: string | null;
  ref?: Ref<FlashListRef<Item>>;
}

/** A long list whose first rows enter one after another. Later ones, as of a search, never wait. */
export function CardList<Item>({ drawRow, gapAfter, subject, ...list }: Props<Item>): ReactElement {
  const { motion, space } = useTheme();
  const [arriving, setArriving] = useState(true);
  const filled = Boolean(list.data?.length);

  useEffect(() => {
    if (!filled) return;
    const timer = setTimeout(() => setArriving(false), ENTERING_ROWS * motion.stagger);
    return () => clearTimeout(timer);
  }, [filled, motion]);

  return (
    <FlashList
      key={subject}
      CellRendererComponent={Cell}
      renderItem={({ item, index }) => (
        <Entrance
          place={arriving && index < ENTERING_ROWS ? index : null}
          style={{ paddingBottom: space[gapAfter?.(item) ?? "md"] }}
        >
          {drawRow(item)}
        </Entrance>
      )}
      // A new first row, such as a live event, must show at the top and not wait above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...list}
    />
  );
}
