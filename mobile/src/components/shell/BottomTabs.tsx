import { Tabs } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { enableScreens } from "react-native-screens";
import { Icon, Row, Text, Touchable, type IconName } from "@/components/ui";
import { AboveTabBar } from "@/components/ui/Screen";
import { useTheme } from "@/themes";

// Off by default on the web, where the tabs that are not showing would stay in the focus order.
enableScreens();

export interface TabSpec {
  /** The route's file name. */
  name: string;
  title: string;
  icon: IconName;
  activeIcon: IconName;
}

type TabsProps = ComponentProps<typeof Tabs>;
type BarProps = Parameters<NonNullable<TabsProps["tabBar"]>>[0];

interface Props {
  tabs: readonly TabSpec[];
  /** Route parameters that every tab needs, such as a lock's id. */
  params?: Record<string, string>;
}

/** Bottom tabs in the app's look. Routes beside them that are not in `tabs` get no button. */
export function BottomTabs({ tabs, params }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <AboveTabBar value>
      <Tabs
        tabBar={(bar) => <TabBar {...bar} tabs={tabs} params={params} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
      >
        {tabs.map(({ name, title }) => (
          <Tabs.Screen key={name} name={name} options={{ title }} initialParams={params} />
        ))}
      </Tabs>
    </AboveTabBar>
  );
}

function TabBar({ tabs, params, state, navigation, insets }: Props & BarProps): ReactElement {
  const { colors, size, space, type } = useTheme();
  return (
    <View
      style={{
        alignItems: "center",
        paddingBottom: insets.bottom,
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
      }}
    >
      <Row role="tablist" gap="none" style={{ width: "100%", maxWidth: size.content }}>
        {tabs.map(({ name, title, icon, activeIcon }) => {
          const active = state.routes[state.index]?.name === name;
          const tone = active ? "accent" : "muted";
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={active}
              aria-label={title}
              onPress={() => navigation.navigate(name, params)}
              style={{
                flex: 1,
                minHeight: size.tabBar,
                alignItems: "center",
                justifyContent: "center",
                gap: space.xs / 2,
              }}
            >
              <Icon name={active ? activeIcon : icon} tone={tone} size={24} />
              <Text
                variant="caption"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={{ fontFamily: type.label.fontFamily }}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}
