// Resets the fake clock to the time in jest.config.js and discards the previous test's timers.
beforeEach(() => {
  jest.useFakeTimers();
});
