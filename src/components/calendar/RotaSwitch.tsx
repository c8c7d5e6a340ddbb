import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, useCallback, useEffect, useRef, type ComponentRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutRectangle,
} from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import type { Person, RotaId } from '../../types/records/rota';
import IconButton from '../common/IconButton';
import RotaChip from './RotaChip';

/** How much of the next chip stays in view, as a sign that there are more. */
const PEEK = 36;

interface Props {
  people: readonly Person[];
  /** The last of them is kept in view. */
  shownIds: readonly RotaId[];
  onPressIn(personId: RotaId): void;
  onPress(personId: RotaId): void;
  onAddPerson(): void;
}

function RotaSwitch({
  people,
  shownIds,
  onPressIn,
  onPress,
  onAddPerson,
}: Props) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const strip = useRef({
    places: new Map<RotaId, LayoutRectangle>(),
    wanted: null as RotaId,
    offset: 0,
    width: 0,
  }).current;

  const reveal = useCallback(() => {
    const place = strip.places.get(strip.wanted);
    if (!place || strip.width === 0) {
      return;
    }
    const least = place.x + place.width - strip.width;
    if (strip.offset < least || strip.offset > place.x) {
      const x = strip.offset < least ? least + PEEK : place.x - PEEK;
      strip.offset = Math.max(x, 0);
      scroller.current?.scrollTo({ x: strip.offset });
    }
  }, [strip]);

  const notePlace = useCallback(
    (personId: RotaId, place: LayoutRectangle) => {
      strip.places.set(personId, place);
      reveal();
    },
    [strip, reveal],
  );

  const wanted = shownIds[shownIds.length - 1] ?? null;
  useEffect(() => {
    strip.wanted = wanted;
    reveal();
  }, [strip, wanted, reveal]);

  return (
    <View role="group" aria-label="Whose rota" style={styles.line}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={event => {
          strip.offset = event.nativeEvent.contentOffset.x;
        }}
        onLayout={event => {
          strip.width = event.nativeEvent.layout.width;
          reveal();
        }}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {[null, ...people].map(person => (
          <RotaChip
            key={person?.id ?? ''}
            person={person}
            shown={shownIds.includes(person?.id ?? null)}
            onPressIn={onPressIn}
            onPress={onPress}
            onPlaced={notePlace}
          />
        ))}
      </ScrollView>
      <View style={styles.round}>
        <IconButton
          variant="header"
          icon={UserPlus}
          label="Add person"
          onPress={onAddPerson}
        />
      </View>
    </View>
  );
}

export default memo(RotaSwitch);

const styles = StyleSheet.create({
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  scroller: { flexGrow: 0, borderRadius: SIZE.touch / 2 },
  chips: { gap: SPACE.sm },
  round: { overflow: 'hidden', borderRadius: RADIUS.round },
});
