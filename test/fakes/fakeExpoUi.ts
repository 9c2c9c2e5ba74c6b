/** The only function of @expo/ui that expo-router calls as it loads. */
export function fillMaxHeight() {}
