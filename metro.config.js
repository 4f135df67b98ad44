const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname);
// The server is a separate package; Metro need not crawl or watch it.
config.resolver.blockList = [...config.resolver.blockList, /[\\/]server[\\/](node_modules|\.data|dist)[\\/]/];

module.exports = config;
