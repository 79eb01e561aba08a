import { computeDistanceKm } from './geo';

describe('computeDistanceKm', () => {
  const ajaccio = { lat: 41.9192, lon: 8.7386 };

  it('is zero between identical positions', () => {
    expect(computeDistanceKm(ajaccio, ajaccio)).toBe(0);
  });

  it('measures one degree of latitude as 111.19 km', () => {
    expect(computeDistanceKm(ajaccio, { ...ajaccio, lat: 42.9192 })).toBeCloseTo(111.19);
  });

  it('shortens a degree of longitude with the latitude', () => {
    expect(computeDistanceKm({ lat: 60, lon: 8 }, { lat: 60, lon: 9 })).toBeCloseTo(55.6);
  });
});
