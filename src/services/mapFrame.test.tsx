import { render, screen } from '@testing-library/react-native';

import { WebViewMapFrame } from './mapFrame';

function renderWebView() {
  const onFailure = jest.fn();
  render(<WebViewMapFrame html="<p></p>" onMessage={jest.fn()} onFailure={onFailure} />);
  return { onFailure, props: screen.root.props };
}

describe('WebViewMapFrame', () => {
  it.each([
    ['about:blank', true],
    ['https://example.com/', false],
    ['data:text/html,page', false],
    ['tel:0495000000', false],
  ])('answers a navigation to %s with %s', (url, isAllowed) => {
    expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });

  it.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
    'reports %s as a failure',
    (eventName) => {
      const { props, onFailure } = renderWebView();

      props[eventName]();

      expect(onFailure).toHaveBeenCalledTimes(1);
    },
  );
});
