const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname);
// The server is a separate package; Metro need not crawl or watch it.
const serverPattern = path.join(__dirname, 'server').replace(/[^\w/]/g, '\\$&');
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${serverPattern}[\\\\/](node_modules|\\.data|dist)[\\\\/]`),
];

module.exports = config;
