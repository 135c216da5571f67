// The router loads every screen, so it comes last.
import "@/platform/polyfills";
import "@/platform/launch";
import "expo-router/entry";
