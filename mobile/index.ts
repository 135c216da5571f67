// The router loads every screen, so it comes last.
import "@/platform/launch";
import "expo-router/entry";
