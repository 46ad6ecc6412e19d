// Jest always adds the `node` export condition, which would load Firebase's build for servers.
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

module.exports = (request, options) => {
  if (!/^@?firebase\//.test(request)) return resolveForReanimated(request, options);
  const conditions = options.conditions?.filter((condition) => condition !== 'node');
  return resolveForReanimated(request, { ...options, conditions });
};
