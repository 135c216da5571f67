import { useState, type ReactElement } from "react";
import { TextInput, View } from "react-native";
import { useTheme } from "@/themes";
import { inputBox, inputText } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";

interface Props {
  /** The field's name and its placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Adds the square button at the right. */
  onArrange?: () => void;
}

export function SearchField({ label, value, onChangeText, onArrange }: Props): ReactElement {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Row>
      <View style={[inputBox(theme, { focused }), { flex: 1, paddingLeft: theme.space.lg }]}>
        <Icon name="search" tone="muted" />
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={theme.colors.muted}
          keyboardAppearance={theme.dark ? "dark" : "light"}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={inputText(theme)}
        />
        {value !== "" && (
          <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText("")} />
        )}
      </View>
      {onArrange && (
        <IconButton
          icon="funnel-outline"
          label="Filter and sort"
          onPress={onArrange}
          outlined
          size={theme.size.control}
        />
      )}
    </Row>
  );
}
