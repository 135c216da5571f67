import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui";
import { usePageSurfaces } from "@/platform/pageSurfaces";
import { useTheme } from "@/themes";
import { ShareDialog } from "./ShareDialog";

/** The web's share sheet and notifications. On a phone nothing ever fills them. */
export function PageSurfaces(): ReactElement {
  const { sharing, notices } = usePageSurfaces();
  const { colors, size, space } = useTheme();
  const [first, ...others] = notices;
  const more = `${others.length} more ${others.length === 1 ? "lock is" : "locks are"} low too.`;
  return (
    <>
      {first && (
        <View style={{ alignItems: "center", backgroundColor: colors.page }}>
          <View
            role="region"
            aria-label="Notification"
            style={{
              width: "100%",
              maxWidth: size.content,
              paddingHorizontal: space.gutter,
              paddingTop: space.sm,
            }}
          >
            <Banner
              tone="warning"
              icon="notifications"
              title={first.title}
              message={others.length > 0 ? `${first.body} ${more}` : first.body}
              onDismiss={() => usePageSurfaces.setState({ notices: [] })}
            />
          </View>
        </View>
      )}
      {sharing && <ShareDialog {...sharing} />}
    </>
  );
}
