// BottomSheetTextInput throws on blur in a browser, which handles its own keyboard.
export { TextInput as SheetTextInput } from 'react-native';
