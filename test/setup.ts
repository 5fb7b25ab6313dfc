import fc from 'fast-check';

fc.configureGlobal({ seed: 2013 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Tests control the clock. It starts at 10:00 park time on 8 January 2027.
beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T10:00:00+02:00'), doNotFake: ['nextTick'] });
});
