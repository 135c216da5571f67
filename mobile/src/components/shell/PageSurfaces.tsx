import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { usePageSurfaces } from "@/platform/pageSurfaces";
import { useTheme } from "@/themes";
import { ShareDialog } from "./ShareDialog";

const NOTICE_SHOWN_MS = 8000;

function dismiss(): void {
  usePageSurfaces.setState({ notices: [] });
}

/** The web's share sheet and notifications. On a phone nothing ever fills them. */
export function PageSurfaces(): ReactElement {
  const { sharing, notices } = usePageSurfaces();
  const { colors, radius, shadow, size, space } = useTheme();
  const insets = useSafeAreaInsets();
  const [first, ...others] = notices;
  const more = `${others.length} more ${others.length === 1 ? "lock is" : "locks are"} low too.`;

  // The notice closes by itself, like a phone's. The lock's battery badge stays.
  useEffect(() => {
    if (notices.length === 0) return;
    const timer = setTimeout(dismiss, NOTICE_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notices]);

  // A PIN must not stay on the screen of a session that has ended.
  const signedOut = useClientState((state) => state.phase === "signed_out");
  useEffect(() => {
    if (signedOut) usePageSurfaces.setState({ sharing: null, notices: [] });
  }, [signedOut]);

  return (
    <>
      {first && (
        <View
          style={{
            position: "absolute",
            top: insets.top,
            left: 0,
            right: 0,
            alignItems: "center",
            padding: space.xs,
            pointerEvents: "box-none",
          }}
        >
          <View
            role="region"
            aria-label="Notification"
            style={{
              width: "100%",
              maxWidth: size.dialog,
              borderRadius: radius.control,
              backgroundColor: colors.card,
              boxShadow: shadow.raised,
            }}
          >
            <Banner
              tone="warning"
              icon="notifications"
              message={others.length > 0 ? `${first.body} ${more}` : first.body}
              onDismiss={dismiss}
            />
          </View>
        </View>
      )}
      {sharing && <ShareDialog {...sharing} />}
    </>
  );
}
