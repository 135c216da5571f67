import { hide as hideSplash } from "expo-splash-screen";
import { Component, type PropsWithChildren, type ReactNode } from "react";
import { EmptyState, Screen } from "@/components/ui";
import { reportError } from "@/platform/crashReports";

export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    hideSplash();
    reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen scroll>
        <EmptyState
          icon="construct-outline"
          title="Something went wrong"
          message="Your locks keep working, and everything you saved is kept."
          action={{ label: "Try again", onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}
