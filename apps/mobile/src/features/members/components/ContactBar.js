import whatsappLogo from '@iconify-icons/simple-icons/whatsapp';
import { formatPhoneNumber } from '@ojaiki/shared';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../api';
import { Button, createLogoIcon, Row, Text } from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import { showToast } from '../../../stores/toast';
import { spacing } from '../../../theme';

const WhatsappIcon = createLogoIcon(whatsappLogo);

/** Returns the published methods. Each has the `urls` to try in order, and the `address` to show if none opens. */
function listContactMethods({ whatsappNumber, phoneNumber, contactEmail }, listingTitle, message) {
  const text = encodeURIComponent(message);
  const whatsappDigits = whatsappNumber?.slice(1);
  return [
    whatsappNumber && {
      label: 'WhatsApp',
      icon: WhatsappIcon,
      address: formatPhoneNumber(whatsappNumber),
      urls: [`whatsapp://send?phone=${whatsappDigits}&text=${text}`, `https://wa.me/${whatsappDigits}?text=${text}`],
    },
    phoneNumber && {
      label: 'Call',
      icon: Phone,
      address: formatPhoneNumber(phoneNumber),
      urls: [`tel:${phoneNumber}`],
    },
    contactEmail && {
      label: 'Email',
      icon: Mail,
      address: contactEmail,
      urls: [
        `mailto:${encodeURIComponent(contactEmail).replace('%40', '@')}?subject=${encodeURIComponent(listingTitle)}&body=${text}`,
      ],
    },
  ].filter(Boolean);
}

/** The footer of a listing. `contact` is undefined while the screen shows only a cached list row. */
export function ContactBar({
  contact,
  listingTitle,
  message = `Hello, I saw “${listingTitle}” on Ojaiki and I’m interested.`,
}) {
  const { links } = useServices();
  const isOnline = useIsOnline();

  function openFirstUrl([url, ...fallbackUrls], address) {
    if (!url) return showToast({ message: `No app on this phone can do that. Use ${address}.`, isError: true });
    return links.openUrl(url).catch(() => openFirstUrl(fallbackUrls, address));
  }

  if (!contact) {
    return (
      <>
        {!isOnline && (
          <Text variant="small" color="muted" align="center">
            Reconnect to see the contact details.
          </Text>
        )}
        <Button label="Get in touch" isBusy={isOnline} disabled />
      </>
    );
  }
  const methods = listContactMethods(contact, listingTitle, message);
  if (methods.length === 0) {
    return (
      <Text color="muted" align="center">
        This member has no contact details right now.
      </Text>
    );
  }
  return (
    <Row wrap>
      {methods.map(({ label, icon, urls, address }, index) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          variant={index === 0 ? 'primary' : 'secondary'}
          style={[styles.button, index === 0 && styles.firstButton]}
          onPress={() => openFirstUrl(urls, address)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
  firstButton: { flexGrow: 2 },
});
