// The web's needs a repair, and has a file of its own.
export { View as CellView } from "react-native";
