import { Component } from 'react'
import { Translation } from 'react-i18next'
import { AppServicesContext } from '../../services/contexts'
import EmptyState from './EmptyState'
import Screen from './Screen'

/** Replaces a screen that failed to render. Unsent work is stored, so starting again loses nothing. */
export default class ErrorBoundary extends Component {
  static contextType = AppServicesContext
  state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  // After an error in the first render, no navigator becomes ready to hide the splash screen.
  componentDidCatch() {
    this.context.adapters.device.hideSplashScreen()
  }

  render() {
    if (!this.state.hasError) return this.props.children
    const clearError = () => this.setState({ hasError: false })
    return (
      <Screen>
        <Translation>
          {(t) => (
            <EmptyState
              title={t('common.crashTitle')}
              message={t('common.crash')}
              action={{ label: t('common.retry'), onPress: clearError }}
            />
          )}
        </Translation>
      </Screen>
    )
  }
}
