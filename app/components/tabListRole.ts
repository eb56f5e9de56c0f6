import { Platform } from 'react-native';

/** iOS has no trait for `tab` or `tablist`; VoiceOver calls the children of a `tabbar` tabs. */
export const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
