import { createScanFilter } from './scanFilter';

test('a barcode that stays in view is one scan', () => {
  const isNewScan = createScanFilter();
  const frameTimes = Array.from({ length: 100 }, (_, index) => index * 300);
  expect(frameTimes.filter((timeMs) => isNewScan('612345000784', timeMs))).toEqual([0]);
});

test('two barcodes in view are one scan each', () => {
  const isNewScan = createScanFilter();
  const codes = ['612345000784', '96385074', '0612345000784', '96385074'];
  expect(codes.map((code, index) => isNewScan(code, index))).toEqual([true, true, false, false]);
});

test('a barcode that returns after the timeout is a new scan', () => {
  const isNewScan = createScanFilter();
  isNewScan('612345000784', 0);
  expect(isNewScan('612345000784', 3000)).toBe(true);
});

test('a pause delays a new barcode and does not repeat the previous one', () => {
  const isNewScan = createScanFilter();
  isNewScan('612345000784', 0);
  expect([isNewScan('612345000784', 2000, true), isNewScan('96385074', 2000, true)]).toEqual([
    false,
    false,
  ]);
  expect([isNewScan('612345000784', 4000), isNewScan('96385074', 4000)]).toEqual([false, true]);
});
