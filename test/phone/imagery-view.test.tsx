import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import type { WebViewProps } from 'react-native-webview';

import { createImageryView } from '@/services/phone/ImageryView';

const ImageryView = createImageryView((props: WebViewProps) => (
  <View {...props} testID="web-view" />
));

function renderImagery() {
  const handlers = { onLoad: jest.fn(), onError: jest.fn() };
  render(<ImageryView url="https://imagery.example/?pic=1" {...handlers} />);
  return { webView: screen.getByTestId('web-view'), ...handlers };
}

test.each([
  ['https://imagery.example/?pic=2', true],
  ['http://imagery.example/', false],
  ['https://imagery.example.other.example/', false],
  ['https://imagery.example@other.example/', false],
  ['tel:123', false],
  ['not a URL', false],
])('navigation to %s is allowed: %s', (url, expected) => {
  const { webView } = renderImagery();

  expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test('reports a loaded page', () => {
  const { webView, onLoad } = renderImagery();
  fireEvent(webView, 'load', {
    nativeEvent: { url: 'https://imagery.example/' },
  });

  expect(onLoad).toHaveBeenCalled();
});

test('reports an error if a page from another origin loads', () => {
  const { webView, onError } = renderImagery();
  fireEvent(webView, 'load', {
    nativeEvent: { url: 'https://other.example/' },
  });

  expect(onError).toHaveBeenCalled();
});
