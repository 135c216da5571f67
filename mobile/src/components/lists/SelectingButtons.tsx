import type { ReactElement } from "react";
import { Button, IconButton } from "@/components/ui";
import type { Selection } from "./useSelection";

interface Props {
  selection: Selection;
  listedIds: string[];
}

export function SelectingButtons({ selection, listedIds }: Props): ReactElement {
  const all = selection.hasAll(listedIds);
  return (
    <>
      <Button
        label="All"
        spokenLabel={all ? "Deselect all" : "Select all"}
        variant={all ? "primary" : "outline"}
        compact
        onPress={() => selection.toggle(listedIds)}
      />
      <IconButton icon="close" label="Stop selecting" outlined onPress={selection.end} />
    </>
  );
}
