export const TEST_PIN = '1234';
