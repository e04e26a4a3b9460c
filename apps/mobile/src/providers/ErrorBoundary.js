import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';

import { CenteredPage, MessageState } from '../components/ui';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <CenteredPage>
        <MessageState
          icon={CircleAlert}
          tint="rose"
          title="Something went wrong"
          message="Your money and your drafts are safe."
          action={{ label: 'Start again', onPress: () => this.setState({ hasError: false }) }}
        />
      </CenteredPage>
    );
  }
}
