import {createTheme, ThemeProvider} from '@rneui/themed';
import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {Dimensions, StyleSheet} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider, type Metrics} from 'react-native-safe-area-context';
import {ComponentIdContext} from '../hooks/useNavigation';
import {ServicesContext} from '../hooks/useServices';
import type {Services} from '../services/createServices';
import {colors} from '../styles/theme';
import {ErrorState} from './StateViews';

const componentTheme = createTheme({
    mode: 'light',
    lightColors: {
        primary: colors.primary,
        background: colors.card,
        black: colors.text,
        disabled: colors.disabled,
        divider: colors.border,
        error: colors.primary,
        success: colors.valid,
    },
});

/** Without these, a screen renders nothing until its insets are measured. Android has none before its first activity. */
const initialMetrics: Metrics = initialWindowMetrics ?? {
    frame: {x: 0, y: 0, ...Dimensions.get('window')},
    insets: {top: 0, right: 0, bottom: 0, left: 0},
};

interface ScreenProvidersProps {
    services: Services;
    componentId: string;
    children: ReactNode;
}

function CrashFallback({error, resetErrorBoundary}: FallbackProps): ReactElement {
    return <ErrorState error={error} onRetry={resetErrorBoundary} />;
}

/** react-native-navigation mounts each screen as its own React root, so each needs every provider. */
export function ScreenProviders({services, componentId, children}: ScreenProvidersProps): ReactElement {
    return (
        <ServicesContext value={services}>
            <ComponentIdContext value={componentId}>
                <QueryClientProvider client={services.queryClient}>
                    <I18nextProvider i18n={services.i18n}>
                        <ThemeProvider theme={componentTheme}>
                            <SafeAreaProvider initialMetrics={initialMetrics} style={styles.screen}>
                                <ErrorBoundary
                                    FallbackComponent={CrashFallback}
                                    onError={error => services.adapters.crashReporter.reportError(error)}>
                                    {children}
                                </ErrorBoundary>
                            </SafeAreaProvider>
                        </ThemeProvider>
                    </I18nextProvider>
                </QueryClientProvider>
            </ComponentIdContext>
        </ServicesContext>
    );
}

const styles = StyleSheet.create({
    screen: {backgroundColor: colors.background},
});
