import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { ApiError } from '@/api';
import { selectSessionEndReason } from '@/store';

import { useApiQuery } from './useApiQuery';
import { useComparableSales, useProperty } from './useCachedQuery';
import { buildProperty } from '../../../dev/in-memory';
import { advanceTime, installFakeTimers, setUpDevice } from '../testing/device';

installFakeTimers();

const settle = (durationMs) => act(() => advanceTime(durationMs));

function renderQuery(device, useQuery, initialProps) {
  const wrapper = ({ children }) => <Provider store={device.store}>{children}</Provider>;
  return renderHook(useQuery, { wrapper, initialProps });
}

describe('useApiQuery', () => {
  test('discards a result that arrives after a newer request', async () => {
    const { device } = await setUpDevice();
    const resolveLate = () => new Promise((resolve) => setTimeout(resolve, 500, 'old'));
    const { result, rerender } = renderQuery(device, useApiQuery, resolveLate);
    rerender(async () => 'new');
    await settle(1000);
    expect(result.current).toMatchObject({ data: 'new', isLoading: false });
  });

  test('keeps the previous result while a new request loads', async () => {
    const { device } = await setUpDevice();
    const { result, rerender } = renderQuery(device, useApiQuery, async () => 'previous');
    await settle();
    rerender(() => new Promise(() => {}));
    expect(result.current).toMatchObject({ data: 'previous', isLoading: true });
  });

  test('sends only the last of several requests within debounceMs', async () => {
    const { device } = await setUpDevice();
    const requests = [jest.fn(), jest.fn()];
    const useDebouncedQuery = (request) => useApiQuery(request, { debounceMs: 200 });
    const { rerender } = renderQuery(device, useDebouncedQuery, requests[0]);
    rerender(requests[1]);
    await settle(200);
    expect(requests.map(({ mock }) => mock.calls.length)).toEqual([0, 1]);
  });

  test('reports a failure until a retry succeeds', async () => {
    const { device } = await setUpDevice();
    const request = jest.fn(async () => 7).mockRejectedValueOnce(new ApiError('timeout'));
    const { result } = renderQuery(device, useApiQuery, request);
    await settle();
    expect(result.current.error.kind).toBe('timeout');

    act(result.current.retry);
    await settle();
    expect(result.current).toMatchObject({ data: 7, error: null });
  });

  test('fails at once offline, and runs when the connection returns', async () => {
    const { device } = await setUpDevice();
    device.setOnline(false);
    const { result } = renderQuery(device, useApiQuery, async () => 7);
    expect(result.current.error.kind).toBe('network');

    act(() => device.setOnline(true));
    await settle();
    expect(result.current.data).toBe(7);
  });

  test('ends the session on a 401', async () => {
    const { device } = await setUpDevice();
    renderQuery(device, useApiQuery, () =>
      Promise.reject(new ApiError('refused', { code: 'unauthenticated' })),
    );
    await settle();
    expect(device.select(selectSessionEndReason)).toBe('expired');
  });
});

describe('useProperty', () => {
  test('answers from the cache at once, then with the current price', async () => {
    const { server, device, ids } = await setUpDevice();
    server.updateProperty(ids[1], { price: 99_000 });
    const { result } = renderQuery(device, useProperty, ids[1]);
    expect(result.current).toMatchObject({ data: { price: 120_100 }, isLoading: false });

    await settle();
    expect(result.current.data.price).toBe(99_000);
  });

  test('loads a property that is not cached', async () => {
    const distantProperty = buildProperty({ lat: 42.7 });
    const { device } = await setUpDevice({ properties: [distantProperty] });
    const { result } = renderQuery(device, useProperty, distantProperty.id);
    expect(result.current.isLoading).toBe(true);

    await settle();
    expect(result.current.data).toEqual(distantProperty);
  });

  test.each(['unknown-id', 'constructor'])('reports the id %s as not found', async (propertyId) => {
    const { device } = await setUpDevice();
    const { result } = renderQuery(device, useProperty, propertyId);
    await settle();
    expect(result.current.error.code).toBe('not_found');
  });
});

test('comparable sales that were seen once are available offline after a restart', async () => {
  const comparableSales = { items: [], medianPriceM2: 3200 };
  const { device, ids } = await setUpDevice({ comparableSales });
  renderQuery(device, useComparableSales, ids[0]);
  await settle();

  const { result } = renderQuery(device.restart({ isOnline: false }), useComparableSales, ids[0]);
  expect(result.current).toMatchObject({ data: comparableSales, error: null });
});
