import { useEffect, useId, type ReactElement } from "react";
import { useOverlays } from "@/stores/overlayStore";
import { DialogFrame, type DialogFrameProps } from "./DialogFrame";
import { OverlayHost } from "./OverlayHost";

interface Props extends DialogFrameProps {
  /** Leave it out to show the dialog for as long as it is rendered. */
  visible?: boolean;
}

export function Dialog({ visible = true, ...frame }: Props): ReactElement | null {
  const layer = useId();
  const covered = useOverlays(
    ({ layers, question }) => question !== null || layers.slice(0, -1).includes(layer)
  );

  useEffect(() => {
    if (!visible) return;
    useOverlays.setState(({ layers }) => ({ layers: [...layers, layer] }));
    return () => {
      useOverlays.setState(({ layers }) => ({ layers: layers.filter((open) => open !== layer) }));
    };
  }, [visible, layer]);

  return visible ? (
    <DialogFrame {...frame} covered={covered} above={<OverlayHost layer={layer} />} />
  ) : null;
}
