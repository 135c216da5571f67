import { createContext, useContext, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/themes";
import { Header, type HeaderProps } from "./Header";
import { Column } from "./Layout";

/** True under a tab bar, which already keeps its screens clear of the home bar. */
export const AboveTabBar = createContext(false);

interface Props extends Partial<HeaderProps> {
  /** Scrolls the content. Leave it off when the content is a list that scrolls itself. */
  scroll?: boolean;
  /** Gives the content the whole area, with no gutter or width cap: for a nested navigator. */
  flush?: boolean;
  /** Pinned under the header: a search field, filters, banners. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard: the main action. */
  footer?: ReactNode;
  floating?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  title,
  scroll,
  flush,
  toolbar,
  footer,
  floating,
  children,
  ...header
}: Props): ReactElement {
  const { colors, space, size } = useTheme();
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(AboveTabBar);
  const capped: ViewStyle = { width: "100%", maxWidth: size.content, alignSelf: "center" };
  const column: ViewStyle = { ...capped, paddingHorizontal: space.gutter, paddingTop: space.md };
  const content = { ...column, gap: space.md, paddingTop: toolbar ? space.xs : space.lg };

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.page,
        paddingBottom: aboveTabBar || flush ? 0 : insets.bottom,
        paddingLeft: flush ? 0 : insets.left,
        paddingRight: flush ? 0 : insets.right,
      }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!flush}
        style={{ flex: 1, paddingTop: aboveTabBar && title === undefined ? 0 : insets.top }}
      >
        {title !== undefined && <Header title={title} {...header} />}
        {toolbar ? <Column style={[column, { paddingBottom: space.sm }]}>{toolbar}</Column> : null}
        <View style={{ flex: 1 }}>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                content,
                { flexGrow: 1, paddingBottom: floating ? size.fabClearance : space.xl },
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[{ flex: 1 }, !flush && content]}>{children}</View>
          )}
          {floating ? (
            <View style={capped}>
              <View style={{ position: "absolute", right: space.gutter, bottom: space.gutter }}>
                {floating}
              </View>
            </View>
          ) : null}
        </View>
        {footer ? (
          <View style={{ borderTopWidth: 1, borderColor: colors.border }}>
            <Column gap="sm" style={[column, { paddingBottom: space.md }]}>
              {footer}
            </Column>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
