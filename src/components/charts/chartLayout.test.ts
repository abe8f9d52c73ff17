import { computeChartLayout, omitOverlappingLabels, selectTickIndexes } from './chartLayout';

function createLayout(fontScale: number) {
  return computeChartLayout({
    width: 326,
    height: 180,
    fontScale,
    values: [0, 5000],
    formatY: String,
  });
}

test('at 200% text the axes get twice the room, and the plot loses no height', () => {
  const [normal, large] = [createLayout(1), createLayout(2)];

  expect(large.fontScale).toBe(2);
  expect(large.left).toBeGreaterThan(normal.left * 1.5);
  expect(large.height - large.bottom).toBe(2 * (normal.height - normal.bottom));
  expect(large.bottom - large.top).toBeGreaterThan(normal.bottom - normal.top);
});

test.each([
  [1, 7],
  [2, 3],
])('at the font scale %d, a week has %d weekday labels', (fontScale, expectedCount) => {
  expect(selectTickIndexes(7, createLayout(fontScale), 3)).toHaveLength(expectedCount);
});

test.each([
  [1, ['Today', 'Jan 30', 'Feb 19', 'Mar 11']],
  [2, ['Today', 'Feb 19']],
])(
  'at the font scale %d, fixed labels that would overlap are left out',
  (fontScale, expectedLabels) => {
    const layout = createLayout(fontScale);
    const labels = ['Today', 'Jan 30', 'Feb 19', 'Mar 11'].map((label, index) => ({
      label,
      position: layout.left + ((layout.right - layout.left) * index) / 3,
    }));

    expect(omitOverlappingLabels(labels, layout).map(({ label }) => label)).toEqual(expectedLabels);
  },
);
