import FillInScreen from '../../screens/shifts/FillInScreen';
import PatternEditorScreen from '../../screens/shifts/PatternEditorScreen';
import ShiftEditorScreen from '../../screens/shifts/ShiftEditorScreen';
import type { RootScreens } from '../../types/navigation';

export const shiftScreens: RootScreens = {
  ShiftEditor: ShiftEditorScreen,
  PatternEditor: PatternEditorScreen,
  FillIn: FillInScreen,
};
