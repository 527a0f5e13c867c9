import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';

import { PinSetupScreen } from './PinSetupScreen';
import { UnlockScreen } from './UnlockScreen';
import { FeedbackProvider } from '../../components/FeedbackProvider';
import { LockContext } from '../../context/LockContext';
import { useCredentials } from '../../context/RuntimeContext';

const BACKGROUND_TIMEOUT_MS = 5 * 60 * 1000;

function useBackgroundTimeout(onTimeout) {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    let backgroundedAt = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') backgroundedAt ??= Date.now();
      if (state !== 'active' || backgroundedAt === null) return;
      const elapsedMs = Date.now() - backgroundedAt;
      backgroundedAt = null;
      // A negative value means that the phone's clock was set back.
      if (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0) handleTimeout();
    });
    return () => subscription.remove();
  }, []);
}

/**
 * Mounts `children` once the PIN is entered or set. When it locks again it hides them without
 * unmounting them, so that the open screen and any typed text are kept.
 */
export function PinLock({ children }) {
  const { pin } = useCredentials();
  const [isSettingPin, setIsSettingPin] = useState(!pin);
  const [isLocked, setIsLocked] = useState(true);
  const [hasUnlocked, setHasUnlocked] = useState(false);

  useBackgroundTimeout(() => {
    Keyboard.dismiss();
    setIsLocked(true);
  });

  function unlock() {
    setIsSettingPin(false);
    setIsLocked(false);
    setHasUnlocked(true);
  }

  if (isSettingPin) return <PinSetupScreen onFinish={unlock} />;
  return (
    <LockContext.Provider value={isLocked}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {hasUnlocked && children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <FeedbackProvider>
            <UnlockScreen onUnlock={unlock} />
          </FeedbackProvider>
        </View>
      )}
    </LockContext.Provider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
