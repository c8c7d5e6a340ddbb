import { createContext, memo, useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { GROWTH, TYPE } from '../../constants/typography';
import { themedStyles } from '../../hooks/useTheme';

/** How far the small text inside may grow. */
export const TextGrowthContext = createContext(GROWTH.full);

type Props = TextProps & {
  variant?: keyof typeof TYPE;
  tone?: keyof ReturnType<typeof useTones>;
  /** The ink of a coloured fill, in place of a tone. */
  color?: string;
  centred?: boolean;
};

function Text({
  variant = 'body',
  tone = 'text',
  color,
  centred,
  style,
  ...rest
}: Props) {
  const tones = useTones();
  const growth = useContext(TextGrowthContext);
  const isLarge = variant === 'figure' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? GROWTH.large : growth}
      style={[
        styles[variant],
        color ? { color } : tones[tone],
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

export default memo(Text);

const styles = StyleSheet.create({ ...TYPE, centred: { textAlign: 'center' } });

const useTones = themedStyles(palette => ({
  text: { color: palette.text },
  quiet: { color: palette.quiet },
  link: { color: palette.link },
  danger: { color: palette.danger },
  onHeader: { color: palette.onHeader },
  onHeaderQuiet: { color: palette.onHeaderQuiet },
  onPrimary: { color: palette.onPrimary },
}));
