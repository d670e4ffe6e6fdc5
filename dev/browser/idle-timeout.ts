// react-native-web renders further list rows in an idle callback with no timeout, which Chromium
// can postpone indefinitely. It captures the function when it loads, so import this module first.
const IDLE_TIMEOUT_MS = 50;
const requestIdleCallback = window.requestIdleCallback.bind(window);

window.requestIdleCallback = (callback, options) =>
  requestIdleCallback(callback, { timeout: IDLE_TIMEOUT_MS, ...options });

export {};
