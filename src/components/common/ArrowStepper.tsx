import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from './IconButton';
import Text from './Text';

interface Props {
  /** What is stepped through, such as "due date". */
  noun: string;
  title: string;
  detail?: string;
  /** An arrow with no handler is disabled. */
  onPrevious?(): void;
  onNext?(): void;
}

function ArrowStepper({ noun, title, detail, onPrevious, onNext }: Props) {
  return (
    <View style={styles.line}>
      <IconButton
        variant="tinted"
        icon={ChevronLeft}
        label={`Previous ${noun}`}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <View aria-live="polite" style={styles.words}>
        <Text centred variant="row">
          {title}
        </Text>
        {!!detail && (
          <Text centred variant="detail" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
      <IconButton
        variant="tinted"
        icon={ChevronRight}
        label={`Next ${noun}`}
        disabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}

export default memo(ArrowStepper);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
