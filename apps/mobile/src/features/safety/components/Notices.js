import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Banner } from '../../../components/ui';
import { formatDate } from '../../../utils/dates';

const READER_WARNING = {
  title: 'Be careful: this may be a scam',
  message: 'It seems to ask for a fee, a deposit, your BVN or a code. Never pay upfront or share these.',
};
const OWNER_WARNING = {
  title: 'Others see a scam warning here',
  message: 'Your listing seems to ask for a fee, a deposit, a BVN or a code. Edit that out to remove the warning.',
};

/** With `isOwn`, it tells the owner of an editable listing how to remove the warning. */
export function ScamWarning({ isOwn }) {
  return <Banner role="alert" tint="amber" icon={TriangleAlert} {...(isOwn ? OWNER_WARNING : READER_WARNING)} />;
}

/** Tells an owner when and why their listing was hidden. */
export function HiddenNotice({ reason, hiddenAt }) {
  const title = hiddenAt ? `Hidden from others since ${formatDate(hiddenAt)}` : 'Hidden from others';
  return <Banner tint="rose" icon={EyeOff} title={title} message={reason} />;
}
