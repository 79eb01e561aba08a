import { groupPins } from './pinGroups';

const createPin = (id, lon) => ({ id, lat: 41.92, lon, label: '€150k', tone: 'inLine' });
const groupIds = (pins, zoom) =>
  groupPins(pins, zoom).map((group) => group.pins.map(({ id }) => id));

describe('groupPins', () => {
  // 0.05° of longitude is 36 px at zoom 10, 59 px at zoom 10.7 and 63 px at zoom 10.8.
  const neighbours = [createPin('west', 8.7), createPin('east', 8.75)];

  it('clusters pins that would overlap', () => {
    expect(groupIds(neighbours, 10.7)).toEqual([['west', 'east']]);
  });

  it('separates pins at the fractional zoom level where they stop overlapping', () => {
    expect(groupIds(neighbours, 10.8)).toEqual([['west'], ['east']]);
  });

  it('keeps every pin of one position, in input order', () => {
    const ids = Array.from({ length: 300 }, (_, index) => `property-${index}`);
    const pins = ids.map((id) => createPin(id, 8.74));

    expect(groupIds(pins, 12)).toEqual([ids]);
  });

  it('returns no group for no pin', () => {
    expect(groupPins([], 10)).toEqual([]);
  });
});
