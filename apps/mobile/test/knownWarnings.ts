// @react-navigation/stack reads React Native's deprecated InteractionManager when it is imported.
const IGNORED_WARNING = /^InteractionManager has been deprecated/;

const printWarning = console.warn;
console.warn = (...args) => {
  if (!IGNORED_WARNING.test(args[0])) printWarning(...args);
};
