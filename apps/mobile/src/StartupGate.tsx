import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from './components/ui/Logo';
import { Notice } from './components/ui/Notice';
import type { Services } from './services/Services';
import { startApp } from './startApp';
import { SPACING } from './theme/metrics';
import { useAppTheme } from './theme/useAppTheme';

interface StartupGateProps {
  services: Services;
  children: ReactNode;
}

// Android can recreate the activity, and with it this component, while the stores stay in memory.
let startedServices: Services | undefined;

/** Continues the launch screen until the stored state is loaded. */
export function StartupGate({ services, children }: StartupGateProps): ReactNode {
  const { colors } = useAppTheme();
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>(
    services === startedServices ? 'ready' : 'starting'
  );

  useEffect(() => {
    if (status === 'starting') {
      startApp(services).then(
        () => {
          startedServices = services;
          setStatus('ready');
        },
        () => setStatus('failed')
      );
    }
  }, [services, status]);

  if (status === 'ready') {
    return children;
  }
  return (
    <View style={[styles.screen, { backgroundColor: colors.hero }]}>
      <View style={styles.logo}>
        <Logo size={120} />
      </View>
      {status === 'failed' && (
        <Notice
          tone="error"
          message="Kinrelay could not open its storage on this phone. Unlock the phone and try again."
          action={{ label: 'Try again', onPress: () => setStatus('starting') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.lg },
  logo: { alignItems: 'center' },
});
