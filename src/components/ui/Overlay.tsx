import { View, type ViewProps } from 'react-native';

import { sharedStyles } from './theme';

/** Lays out controls above other content; touches between them pass through. */
export function Overlay({ style, ...viewProps }: ViewProps) {
  return <View style={[sharedStyles.passThrough, style]} {...viewProps} />;
}
