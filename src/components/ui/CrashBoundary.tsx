import { Component, type ReactNode } from 'react';

import { i18n } from '@/i18n/i18n';

import { ErrorPage } from './ErrorPage';

type Props = { onError(): void; children: ReactNode };

export class CrashBoundary extends Component<Props, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ErrorPage
        title={i18n.t('errors.crashTitle')}
        detail={i18n.t('errors.crashDetail')}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
