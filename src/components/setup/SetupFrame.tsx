import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import AppMark from '../common/AppMark';
import Header from '../common/Header';
import Screen from '../common/Screen';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** Where a step stands in setup, and the ways out of it. */
export interface SetupPlace {
  /** Counted from 1. */
  position: number;
  length: number;
  onBack?(): void;
  onNext(): void;
  onSignIn(): void;
  onSkipAll(): void;
}

interface Props {
  place: SetupPlace;
  question: string;
  purpose: string;
  footer?: ReactNode;
  children: ReactNode;
}

function SetupFrame({ place, question, purpose, footer, children }: Props) {
  const styles = useStyles();
  const { isNarrow, isShort } = useLayout();
  const { position, length, onBack, onSkipAll } = place;
  const progress = `Step ${position} of ${length}`;
  const isFirst = position === 1;
  // The steps share a route, so nothing else tells a screen reader of a new one.
  useAnnouncement(`${progress}. ${question}`);

  const brand = (
    <View style={styles.line}>
      <AppMark size={36} />
      <Text
        role="heading"
        variant="title"
        tone="onHeader"
        allowFontScaling={false}
      >
        Rotapenny
      </Text>
    </View>
  );
  const header = (
    <Header
      onBack={onBack}
      title="Setup"
      titleNode={isFirst ? brand : undefined}
      actions={
        <Touchable onPress={onSkipAll} style={styles.exit}>
          <Text variant="detailStrong" tone="onHeader">
            Skip setup
          </Text>
        </Touchable>
      }
    >
      {isFirst && !isNarrow && !isShort && (
        <Text tone="onHeaderQuiet">
          Know when you work, when you’re free together and what’s due before
          payday.
        </Text>
      )}
      <View
        accessible
        role="progressbar"
        aria-label={progress}
        aria-valuemin={0}
        aria-valuemax={length}
        aria-valuenow={position}
        style={styles.line}
      >
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[styles.stretch, index < position && styles.reached]}
          />
        ))}
        <Text variant="label" tone="onHeaderQuiet">
          {progress}
        </Text>
      </View>
    </Header>
  );
  return (
    <Screen header={header} footer={footer}>
      <View style={styles.opening}>
        <Text role="heading" variant="title">
          {question}
        </Text>
        <Text tone="quiet">{purpose}</Text>
      </View>
      {children}
    </Screen>
  );
}

export default memo(SetupFrame);

const useStyles = themedStyles(palette => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  exit: {
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.field,
    backgroundColor: palette.headerGlass,
  },
  stretch: {
    flex: 1,
    height: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: palette.headerGlass,
  },
  reached: { backgroundColor: palette.tabOn },
  opening: { gap: SPACE.xs, paddingVertical: SPACE.xs },
}));
