import { hide as hideSplash } from 'expo-splash-screen';
import { Component } from 'react';

import { MissingSettings } from '../../api/settings.js';
import { discardSnapshot } from '../../stores/feeds/snapshot.js';
import EmptyState from './EmptyState.js';

/** The error boundary. */
export default class CrashGuard extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch() {
    hideSplash();
  }

  // The snapshot may be what could not be drawn. The outbox is kept apart from it, and stays.
  restart = () => discardSnapshot().finally(() => this.setState({ error: null }));

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    if (error instanceof MissingSettings) {
      return <EmptyState icon="construct" title="Porchglow isn't set up" message={error.message} />;
    }
    return (
      <EmptyState
        drawing="ghost"
        title="Something spooked us"
        message="Sorry about that. Anything waiting to be sent is safe."
        action={{ title: 'Start again', onPress: this.restart }}
      />
    );
  }
}
