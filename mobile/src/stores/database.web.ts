import localStorage, { type AsyncStorage } from "@react-native-async-storage/async-storage";

/** In a browser it holds only the preferences. */
export async function openDatabase(): Promise<AsyncStorage> {
  return localStorage;
}
