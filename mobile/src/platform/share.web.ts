import { usePageSurfaces } from "./pageSurfaces";

/** Resolves true once a way of sending is used, and false if the dialog is closed first. */
export function shareMessage(message: string, contact?: string | null): Promise<boolean> {
  usePageSurfaces.getState().sharing?.settle(false);
  return new Promise((settle) => {
    usePageSurfaces.setState({ sharing: { message, contact: contact ?? "", settle } });
  });
}
