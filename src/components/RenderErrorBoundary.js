import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import ErrorState from './ErrorState';

/** Replaces a crashed tree with a Retry screen. Retry remounts the tree, which reloads everything from the database. */
export default class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) return <RenderErrorState onRetry={() => this.setState({ hasError: false })} />;
    return this.props.children;
  }
}

function RenderErrorState({ onRetry }) {
  const { t } = useTranslation();
  return <ErrorState title={t('states.renderErrorTitle')} message={t('states.renderErrorMessage')} onRetry={onRetry} />;
}
