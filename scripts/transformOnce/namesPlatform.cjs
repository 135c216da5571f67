/** Expo's Babel preset inlines these. A file with neither comes out the same for Android and iOS. */
module.exports = (source) => /Platform|EXPO_OS/.test(source);
