// A list row is a plain View on phones. CellView.web.tsx works around how browsers measure hidden rows.
export { View as CellView } from "react-native";
