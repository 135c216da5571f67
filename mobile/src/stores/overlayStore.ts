import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import type { Tone } from "@/themes";

/** A button on a toast, banner or empty screen. */
export interface Offer {
  label: string;
  onPress: () => void;
  busy?: boolean;
}

export interface Question {
  title: string;
  message?: string;
  /** Names what happens, such as "Revoke". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface ToastNote {
  message: string;
  tone: Tone;
  action?: Offer;
  /** Shown only once no dialog is open, so that it covers none of their buttons. */
  afterDialogs?: boolean;
}

interface Overlays {
  toast: ToastNote | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  /** The open dialogs, lowest first. */
  layers: string[];
  /** The app lock is up. Dialogs have windows of their own, which it would not cover. */
  concealed: boolean;
  /** Set while dialogs are hidden for a sheet of the system. It brings them back. */
  leaveSheet: (() => void) | null;
}

export const useOverlays = create<Overlays>(() => ({
  toast: null,
  question: null,
  layers: [],
  concealed: false,
  leaveSheet: null,
}));

export function showToast(message: string, options?: Partial<Omit<ToastNote, "message">>): void {
  useOverlays.setState({ toast: { message, tone: "success", ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ask(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

export function useToast(): typeof showToast {
  return showToast;
}

export function useConfirm(): typeof ask {
  return ask;
}
