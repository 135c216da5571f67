import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/themes";
import { goBack } from "@/utils/goBack";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { useAndroidBack } from "./useAndroidBack";

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A back button and a centred title, instead of the large title. A function replaces going back. */
  back?: boolean | (() => void);
  actions?: ReactNode;
}

/** The header is pinned, so its text grows less than the content under it. */
const MAX_TEXT_SCALE = 1.3;
/** A longer title or subtitle takes a smaller size and all the room: a name is never cut short. */
const SHORT_TITLE = 28;

export function Header({ title, subtitle, back, actions }: HeaderProps): ReactElement {
  const { colors, space, size } = useTheme();
  const long = Math.max(title.length, subtitle?.length ?? 0) > SHORT_TITLE;
  const text = { centered: Boolean(back) && !long, maxFontSizeMultiplier: MAX_TEXT_SCALE };

  return (
    <View style={back ? { borderBottomWidth: 1, borderColor: colors.border } : null}>
      <Row
        gap="md"
        style={{
          width: "100%",
          maxWidth: size.content,
          alignSelf: "center",
          paddingHorizontal: space.gutter,
          paddingTop: back ? space.sm : space.lg,
          paddingBottom: back ? space.sm : space.xs,
        }}
      >
        {back && <BackButton onBack={back === true ? null : back} />}
        <Column grow gap="none">
          <Text
            role="heading"
            variant={back ? (long ? "strong" : "subheading") : long ? "heading" : "title"}
            {...text}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant={back && long ? "caption" : "small"} tone="muted" {...text}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Row style={{ minWidth: text.centered ? size.target : 0, minHeight: size.target }}>
          {actions}
        </Row>
      </Row>
    </View>
  );
}

function BackButton({ onBack }: { onBack: (() => void) | null }): ReactElement {
  useAndroidBack(onBack);
  return (
    <IconButton icon="arrow-back" label="Back" outlined onPress={onBack ?? (() => goBack("/"))} />
  );
}
