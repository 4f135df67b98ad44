// Catches a rendering error, reports it and offers a fresh start. The collection is already saved on the device.
import { Component, type ReactNode } from 'react';
import { TamaguiProvider, View } from 'tamagui';
import type { CrashReporter } from '../services/types';
import { tamaguiConfig } from '../tamagui.config';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  themeName: 'light' | 'dark';
  children: ReactNode;
}

export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error) {
    this.props.crashReporter.reportError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      // A provider of its own, because the app's holds the portal host, whose sheets can crash too.
      <TamaguiProvider config={tamaguiConfig} defaultTheme={this.props.themeName}>
        <View flex={1} justifyContent="center" backgroundColor="$background">
          <EmptyState
            icon="construct-outline"
            pin="rocket"
            material="navy"
            title="Something came unpinned"
            message="Lanyard hit a problem. Your collection and your edits are safe."
          >
            <Button label="Start again" onPress={() => this.setState({ hasCrashed: false })} />
          </EmptyState>
        </View>
      </TamaguiProvider>
    );
  }
}
