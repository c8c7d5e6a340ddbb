import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { TONES } from './colors';
import { TOPIC_LOOKS } from './topicLooks';

/** What can be added, as the centre button and setup offer it. */
export const ADDITIONS = {
  shift: {
    label: 'Add shift',
    detail: 'One day, several or a pattern',
    ...TOPIC_LOOKS.shifts,
  },
  bill: {
    label: 'Add bill',
    detail: 'Rent, energy or insurance',
    icon: ReceiptText,
    tone: TONES.violet,
  },
  person: {
    label: 'Add person',
    detail: 'See when you are free together',
    icon: UserPlus,
    tone: TONES.green,
  },
};
