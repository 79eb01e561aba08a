import * as fc from 'fast-check';

import { computeBasicMetrics, computeRankingScore, computeScoreBreakdown } from './metrics';
import { SCORE_WEIGHTS } from './score';
import { inputsArbitrary, profileArbitrary, PROPERTY_TEST_OPTIONS } from './testing/arbitraries';
import { EXAMPLE_INPUTS, EXAMPLE_PROFILE } from './testing/examples';
import vectors from '../../test-vectors/scores.json';

describe('score vectors shared with the server', () => {
  it.each(vectors.profiles)('match for the profile "$name"', ({ profile, ...expected }) => {
    const allInputs = vectors.properties.map((property) => property.inputs);

    expect(allInputs.map((inputs) => computeBasicMetrics(inputs, profile).score)).toEqual(
      expected.scores,
    );
    expect(allInputs.map((inputs) => computeRankingScore(inputs, profile))).toEqual(
      expected.rankingScores.map((score) => (score === null ? null : expect.closeTo(score, 6))),
    );
  });
});

describe('computeScoreBreakdown', () => {
  it('splits the worked example into four parts', () => {
    expect(computeScoreBreakdown(EXAMPLE_INPUTS, EXAMPLE_PROFILE)).toEqual({
      grossYield: 21,
      cashFlow: 5,
      marketGap: 17,
      energy: 7,
    });
  });

  it('gives half the market points when the gap is unavailable', () => {
    const inputs = { ...EXAMPLE_INPUTS, surfaceM2: null };

    expect(computeScoreBreakdown(inputs, EXAMPLE_PROFILE).marketGap).toBe(10);
  });

  it('is null without a score', () => {
    const inputs = { ...EXAMPLE_INPUTS, monthlyRent: null };

    expect(computeScoreBreakdown(inputs, EXAMPLE_PROFILE)).toBeNull();
  });

  it('adds up to the displayed score', () => {
    const property = fc.property(inputsArbitrary, profileArbitrary, (inputs, profile) => {
      const points = Object.values(computeScoreBreakdown(inputs, profile));
      expect(points.reduce((sum, part) => sum + part)).toBe(
        computeBasicMetrics(inputs, profile).score,
      );
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });

  it('keeps each part within its weight', () => {
    const property = fc.property(inputsArbitrary, profileArbitrary, (inputs, profile) => {
      for (const [part, points] of Object.entries(computeScoreBreakdown(inputs, profile))) {
        expect(points).toBeGreaterThanOrEqual(0);
        expect(points).toBeLessThanOrEqual(SCORE_WEIGHTS[part]);
      }
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});
