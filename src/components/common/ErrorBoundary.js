import { Component } from 'react'
import { Translation } from 'react-i18next'
import EmptyState from './EmptyState'
import Screen from './Screen'

/** Replaces a screen that failed to render. Unsent work is stored, so starting again loses nothing. */
export default class ErrorBoundary extends Component {
  state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  render() {
    if (!this.state.hasError) return this.props.children
    const restart = () => this.setState({ hasError: false })
    return (
      <Screen>
        <Translation>
          {(t) => (
            <EmptyState
              title={t('common.crashTitle')}
              message={t('common.crash')}
              action={{ label: t('common.retry'), onPress: restart }}
            />
          )}
        </Translation>
      </Screen>
    )
  }
}
