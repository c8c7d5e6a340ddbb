module.exports = {
  dependencies: {
    // On Android it cannot start this version of React Native, so RefreshService.kt does its job.
    'react-native-background-fetch': { platforms: { android: null } },
  },
};
