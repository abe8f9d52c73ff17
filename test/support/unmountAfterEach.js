// Testing Library's own hook yields before it unmounts, so a late response could still update the
// app. This hook runs first, because it is registered before that library is imported.
afterEach(() => require('@testing-library/react-native').cleanup());
