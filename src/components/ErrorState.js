import { useTranslation } from 'react-i18next';

import ActionButton from './ActionButton';
import EmptyState from './EmptyState';

/** A failure with Retry. `children` are further actions. */
export default function ErrorState({ title, message, onRetry, children }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title ?? t('states.loadErrorTitle')}
      message={message ?? t('states.loadErrorMessage')}
    >
      <ActionButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
