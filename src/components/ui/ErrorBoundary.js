import { Component } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from './EmptyState';
import { createThemedStyles } from './theme';
import { SPACING } from '../../constants/spacing';

function CrashNotice({ onRestart }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon="bandage-outline"
        tone="urgent"
        title="Something went wrong"
        message="Your benefits and the uses you've marked are safe."
        action={{ label: 'Back to Perkbell', onPress: onRestart }}
      />
    </ScrollView>
  );
}

/** Replaces a tree that threw with a button that mounts it afresh, on its first screen. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRestart={() => this.setState({ hasError: false })} />;
  }
}

const useStyles = createThemedStyles((colors) => ({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.gutter },
}));
