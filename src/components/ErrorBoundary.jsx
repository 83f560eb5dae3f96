import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        tone="sell"
        title={t('crash.title')}
        description={t('crash.description')}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    </Screen>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
