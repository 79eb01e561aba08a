import { placeLabels } from './labelLayout';

const createLabel = (overrides = {}) => ({
  x: 100,
  y: 100,
  width: 60,
  height: 12,
  distances: [6],
  ...overrides,
});

describe('placeLabels', () => {
  it('puts the text to the right of its position', () => {
    const [placement] = placeLabels([createLabel()], []);

    expect(placement.rectangle).toEqual({ left: 106, top: 94, right: 166, bottom: 106 });
  });

  it('centres a label without distances on its position', () => {
    const [placement] = placeLabels([createLabel({ distances: [] })], []);

    expect(placement.rectangle).toEqual({ left: 70, top: 94, right: 130, bottom: 106 });
  });

  it('moves the text to the left of an obstacle', () => {
    const obstacle = { left: 150, top: 0, right: 160, bottom: 200 };

    const [placement] = placeLabels([createLabel()], [obstacle]);

    expect(placement.rectangle.right).toBe(94);
  });

  it('uses a greater distance when an obstacle covers the position', () => {
    const obstacle = { left: 80, top: 80, right: 120, bottom: 120 };

    const [placement] = placeLabels([createLabel({ distances: [6, 28] })], [obstacle]);

    expect(placement.rectangle.left).toBe(128);
  });

  it('keeps the first of two labels that cannot both fit', () => {
    const labels = [createLabel({ distances: [] }), createLabel({ x: 110, distances: [] })];

    expect(placeLabels(labels, []).map(({ label }) => label)).toEqual([labels[0]]);
  });
});
