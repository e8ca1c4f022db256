module.exports = {
  dependencies: {
    // iOS uses modules/vision-text: ML Kit for iOS reports no confidence and uploads usage metrics.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
