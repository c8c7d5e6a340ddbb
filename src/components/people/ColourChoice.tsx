import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';
import { ON_PERSON, PEOPLE_COLORS } from '../../constants/colors';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import Touchable from '../common/Touchable';

/** In the order of `PEOPLE_COLORS`. */
const COLOUR_NAMES = [
  'Orange',
  'Lime',
  'Pink',
  'Violet',
  'Yellow',
  'Green',
  'Blue',
  'Red',
  'Sand',
  'Lilac',
];

interface Props {
  value: number;
  onChange(colour: number): void;
}

function ColourChoice({ value, onChange }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
      {PEOPLE_COLORS.map((backgroundColor, colour) => (
        <Touchable
          key={backgroundColor}
          role="radio"
          aria-label={COLOUR_NAMES[colour]}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={styles.slot}
        >
          <View
            style={[
              styles.swatch,
              colour === value && styles.chosen,
              { backgroundColor },
            ]}
          >
            {colour === value && <Check size={SIZE.icon} color={ON_PERSON} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

export default memo(ColourChoice);

const useStyles = themedStyles(palette => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md },
  slot: { width: '20%', alignItems: 'center' },
  swatch: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  chosen: { borderWidth: 2, borderColor: palette.text },
}));
