import {memo, useState} from 'react';
import {BackHandler, StyleSheet, View} from 'react-native';

import {Logo} from '~components/base/Logo';
import {Text} from '~components/base/Text';
import {BrandScreen} from '~components/layout/BrandScreen';
import {MAX_PIN_LENGTH, MIN_PIN_LENGTH} from '~domain/pin';
import {useAnnouncement} from '~hooks/ui/useAnnouncement';
import {useBackButton} from '~hooks/ui/useBackButton';
import {useIsShortWindow} from '~hooks/ui/useIsShortWindow';
import {useLockoutSeconds, useUnlock} from '~hooks/useLock';
import {useOfficeName} from '~hooks/useSettings';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

import {Keypad} from './components/Keypad';
import {PinDots} from './components/PinDots';

export const LockScreen = memo(() => {
  const officeName = useOfficeName();
  const unlockApp = useUnlock();
  const lockoutSeconds = useLockoutSeconds();
  const isCompact = useIsShortWindow();
  const [pin, setPin] = useState('');
  const [isChecking, setIsChecking] = useState(false);
  const [isWrong, setIsWrong] = useState(false);
  const isBlocked = lockoutSeconds > 0;

  // Back must not reach the navigator under the lock.
  useBackButton(true, () => BackHandler.exitApp());
  useAnnouncement(isBlocked ? ar.errors.pin_blocked : isWrong && ar.errors.wrong_pin);

  const appendDigit = digit => {
    setIsWrong(false);
    setPin(current => `${current}${digit}`.slice(0, MAX_PIN_LENGTH));
  };

  // After the right PIN, the spinner stays until the app replaces this screen.
  const submitPin = async () => {
    setIsChecking(true);
    if (!(await unlockApp(pin))) {
      setIsWrong(true);
      setPin('');
      setIsChecking(false);
    }
  };

  return (
    <BrandScreen>
      <Logo size={isCompact ? 44 : 64} />
      <Text
        role="heading"
        variant="heading"
        color="onHeader"
        align="center"
        numberOfLines={2}
        style={!isCompact && styles.officeName}>
        {isolateText(officeName)}
      </Text>
      <Text color="onHeaderSecondary" align="center">
        {ar.pin.prompt}
      </Text>
      <PinDots digitCount={pin.length} isWrong={isWrong} />
      <View role="alert" style={isCompact ? styles.compactMessage : styles.message}>
        {(isBlocked || isWrong) && (
          <Text weight="medium" color="onHeaderDanger" align="center">
            {isBlocked ? ar.pin.blocked(lockoutSeconds) : ar.errors.wrong_pin}
          </Text>
        )}
      </View>
      <Keypad
        keySize={isCompact ? 64 : 76}
        isDisabled={isBlocked}
        isChecking={isChecking}
        canSubmit={pin.length >= MIN_PIN_LENGTH && !isChecking}
        onDigit={appendDigit}
        onDelete={() => setPin(current => current.slice(0, -1))}
        onSubmit={submitPin}
      />
    </BrandScreen>
  );
});

const styles = StyleSheet.create({
  officeName: {marginTop: SPACING.md},
  message: {minHeight: 56},
  compactMessage: {minHeight: 38},
});
