const unlinked = { platforms: { android: null, ios: null } };

// A build without crash reports holds none of Firebase's native code.
module.exports = {
  dependencies: process.env.TAPAT_FIREBASE_DIR
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
