import type { Client, ClientState } from "@smartlock/client";
import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) throw new Error("useClient needs a DataProvider above it");
  return client;
}

/** The result is compared one level deep, so a selector may build an array or object of views. */
export function useClientState<Selected>(selector: (state: ClientState) => Selected): Selected {
  return useStore(useClient().store, useShallow(selector));
}
