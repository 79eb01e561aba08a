import { redirectSystemPath } from './redirectSystemPath';

it('hides the provider’s redirect from the router', () => {
  expect(redirectSystemPath({ path: 'app.rendita.mobile:/oauthredirect?code=1' })).toBeNull();
});

it('passes other links through', () => {
  expect(redirectSystemPath({ path: 'rendita://settings' })).toBe('rendita://settings');
});
