const firebaseFiles = require("./firebaseFiles");

// Firebase would link itself in, and then crash at launch for want of its file.
const unlinked = Object.entries(firebaseFiles).filter(([, file]) => !file);
const firebase = { platforms: Object.fromEntries(unlinked.map(([platform]) => [platform, null])) };

module.exports = {
  dependencies: {
    "@react-native-firebase/app": firebase,
    "@react-native-firebase/crashlytics": firebase,
  },
};
