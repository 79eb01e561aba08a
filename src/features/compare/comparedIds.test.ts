import { parseComparedIds } from './comparedIds';

describe('parseComparedIds', () => {
  it.each([
    ['a,b,c', ['a', 'b', 'c']],
    [
      ['a,b', 'c'],
      ['a', 'b', 'c'],
    ],
    ['a,,a,b', ['a', 'b']],
    ['a,b,c,d,e', ['a', 'b', 'c', 'd']],
    [undefined, []],
  ])('reads %j as %j', (parameter, expectedIds) => {
    expect(parseComparedIds(parameter)).toEqual(expectedIds);
  });
});
