import { Component, type ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { useTranslation } from '@/i18n';

/** Keeps a fault in one screen from taking the whole app down. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <Failure onRetry={() => this.setState({ failed: false })} />;
  }
}

function Failure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title="Crewlark">
      <EmptyState
        icon="construct"
        tone="amber"
        title={t('nav.crashed.title')}
        hint={t('nav.crashed.hint')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}
