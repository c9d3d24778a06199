// Crashlytics' symbol upload fails an iOS build that has no GoogleService-Info.plist.
module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_PLIST
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: null } } },
};
