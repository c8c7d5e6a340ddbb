import { memo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../../constants/colors';
import { useAppSelector } from '../../hooks/store';
import { ThemeContext } from '../../hooks/useTheme';
import { selectPreferences } from '../../store/selectors/surroundings';

interface Props {
  children: ReactNode;
}

function Themed({ children }: Props) {
  const chosen = useAppSelector(state => selectPreferences(state)?.appearance);
  const ofDevice = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={PALETTES[chosen ?? ofDevice]}>{children}</ThemeContext>
  );
}

export default memo(Themed);
