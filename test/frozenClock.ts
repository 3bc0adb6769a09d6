// Importing this module freezes the clock for the test file and resets it before each test.
// A library that is imported after it and stores a timer function keeps the fake one.

/** Local noon, so that no fixture's age crosses midnight. */
const START_TIME = new Date(2027, 0, 12, 12);

function freezeClock(): void {
  jest.useFakeTimers({ now: START_TIME });
}

// Fixtures at the top level of a test file read the clock before any `beforeEach` runs.
freezeClock();
beforeEach(freezeClock);
