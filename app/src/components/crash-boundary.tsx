import {Component, type PropsWithChildren} from 'react';
import {Translation} from 'react-i18next';
import {View} from 'react-native';
import type {CrashReporter} from '../services/device/crash-reporter';
import {Button} from './button';
import {EmptyState} from './empty-state';

type Props = PropsWithChildren<{reporter: CrashReporter}>;

/** Reports a screen that threw, and starts the app again from what is stored. */
export class CrashBoundary extends Component<Props, {crashed: boolean}> {
  override state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  override componentDidCatch(error: Error) {
    this.props.reporter.report(error);
  }

  override render() {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <Translation>
        {t => (
          <View role="alert" className="flex-1 justify-center p-4">
            <EmptyState
              icon="construct-outline"
              title={t('errors.crash.title')}
              message={t('errors.crash.message')}>
              <Button
                icon="refresh"
                label={t('errors.crash.restart')}
                onPress={() => this.setState({crashed: false})}
              />
            </EmptyState>
          </View>
        )}
      </Translation>
    );
  }
}
