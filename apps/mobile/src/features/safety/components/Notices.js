import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Banner } from '../../../components/ui';
import { formatDate } from '../../../utils/dates';

export function ScamWarning() {
  return (
    <Banner
      role="alert"
      tint="amber"
      icon={TriangleAlert}
      title="Be careful: this may be a scam"
      message="It seems to ask for a fee, a deposit, your BVN or a code. Never pay upfront or share these."
    />
  );
}

/** Tells an owner when and why their listing was hidden. */
export function HiddenNotice({ reason, hiddenAt }) {
  const title = hiddenAt ? `Hidden from others since ${formatDate(hiddenAt)}` : 'Hidden from others';
  return <Banner tint="rose" icon={EyeOff} title={title} message={reason} />;
}
