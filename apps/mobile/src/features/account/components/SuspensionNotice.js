import Mail from 'lucide-react-native/icons/mail';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { Button, Card, IconTile, Row, Text } from '../../../components/ui';
import { useContactSupport } from '../../../services/useContactSupport';

export function SuspensionNotice({ reason }) {
  const { supportEmail, contactSupport } = useContactSupport();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={ShieldAlert} tint="rose" />
        <Text variant="section" role="heading" color="danger" style={{ flex: 1 }}>
          Your account is suspended
        </Text>
      </Row>
      <Text weight="medium">{reason}</Text>
      <Text variant="small" color="muted">
        {`Your listings are hidden, and you can’t post, submit tasks or withdraw. You can still see your wallet. If this is a mistake, write to ${supportEmail}.`}
      </Text>
      <Button
        isCompact
        variant="secondary"
        icon={Mail}
        label="Contact support"
        onPress={() => contactSupport('Appeal against my suspension')}
      />
    </Card>
  );
}
