import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';
import { Button, EmptyState, messageOf, Screen } from '@/components';

/** A screen that throws would otherwise close the app, and take unsaved edits and running exports with it. */
export class CrashGuard extends Component<PropsWithChildren, { message?: string }> {
  override state: { message?: string } = {};

  static getDerivedStateFromError = (error: unknown) => ({ message: messageOf(error) });

  override render() {
    if (this.state.message === undefined) return this.props.children;
    return (
      <Screen bottomInset>
        <EmptyState
          icon={TriangleAlert}
          title="That screen stopped working"
          message={`Your work is kept. ${this.state.message}`}
        >
          <Button label="Back to the Library" variant="primary" onPress={() => this.setState({ message: undefined })} />
        </EmptyState>
      </Screen>
    );
  }
}
