import { memo, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Appearance, useColorScheme } from 'react-native';
import { PALETTES } from '../../constants/colors';
import { useAppSelector } from '../../hooks/store';
import { ReducedMotionContext } from '../../hooks/useSheetMotion';
import { ThemeContext } from '../../hooks/useTheme';
import { selectPreferences } from '../../store/selectors/surroundings';

interface Props {
  children: ReactNode;
}

/** Gives the app its palette, and the device's wish for less motion. */
function Themed({ children }: Props) {
  const chosen = useAppSelector(state => selectPreferences(state)?.appearance);
  const ofDevice = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [reducesMotion, setReducesMotion] = useState(false);

  // The keyboard, the pickers and the share sheet follow this, not the palette.
  useEffect(() => Appearance.setColorScheme(chosen ?? 'auto'), [chosen]);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReducesMotion);
    const listening = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReducesMotion,
    );
    return () => listening.remove();
  }, []);

  return (
    <ThemeContext value={PALETTES[chosen ?? ofDevice]}>
      <ReducedMotionContext value={reducesMotion}>
        {children}
      </ReducedMotionContext>
    </ThemeContext>
  );
}

export default memo(Themed);
