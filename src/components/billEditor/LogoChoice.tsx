import { memo, useState } from 'react';
import { View } from 'react-native';
import { LOGO_KEYS, logoFor } from '../../constants/billLooks';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { GROWTH } from '../../constants/typography';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import BillLogo from '../bills/BillLogo';
import Field from '../common/Field';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

interface Props {
  /** The bill's name, for its initial. */
  name: string;
  value: string;
  onChange(logoKey: string): void;
}

function LogoChoice({ name, value, onChange }: Props) {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const [choosing, setChoosing] = useState(false);
  return (
    <Field label="Logo">
      <Touchable
        aria-label={`Logo, ${logoFor(value).label}`}
        aria-expanded={choosing}
        onPress={() => setChoosing(true)}
      >
        <BillLogo bill={{ name, logoKey: value }} size={SIZE.control} />
      </Touchable>
      <Sheet visible={choosing} title="Logo" onClose={() => setChoosing(false)}>
        <View role="radiogroup" aria-label="Logo" style={styles.tiles}>
          {LOGO_KEYS.map(logoKey => (
            <Touchable
              key={logoKey}
              role="radio"
              aria-checked={logoKey === value}
              onPress={() => {
                setChoosing(false);
                onChange(logoKey);
              }}
              style={[
                styles.tile,
                isNarrow && styles.third,
                logoKey === value && styles.chosen,
              ]}
            >
              <BillLogo bill={{ name, logoKey }} size={SIZE.touch} />
              <Text
                variant="label"
                centred
                maxFontSizeMultiplier={GROWTH.large}
              >
                {logoFor(logoKey).label}
              </Text>
            </Touchable>
          ))}
        </View>
      </Sheet>
    </Field>
  );
}

export default memo(LogoChoice);

const useStyles = themedStyles(palette => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  tile: {
    width: '25%',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  third: { width: '33.3%' },
  chosen: { boxShadow: `inset 0 0 0 2px ${palette.link}` },
}));
