import { useQuery } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { useReferenceData } from '../../../api';
import { ChipField, TextField } from '../../../components/forms';
import { Banner, Button, Card, Row, Stack, Text } from '../../../components/ui';
import { showToast } from '../../../stores/toast';
import { spacing } from '../../../theme';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import {
  formatTargetUrl,
  getActionTerms,
  isWhatsAppGroupTask,
  PLATFORMS,
  PlatformTile,
  useOpenLink,
} from '../../tasks';
import { TARGET_ERROR_MESSAGES } from '../errorMessages';
import { buildTargetQueryOptions } from '../queries';

function TargetCard({ target }) {
  const openLink = useOpenLink();
  return (
    <Card style={{ paddingVertical: spacing.md }}>
      <Row gap="md">
        <PlatformTile platform={target.platform} size={40} />
        <Stack fill>
          <Text weight="semibold" numberOfLines={1}>
            {target.handle ?? PLATFORMS[target.platform].name}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {formatTargetUrl(target.url)}
          </Text>
        </Stack>
        <Button label="Test link" variant="link" onPress={() => openLink(target.url)} />
      </Row>
    </Card>
  );
}

/** Keeps the platform equal to the link's, and the action among that platform's. Returns the last switch. */
function useTargetPlatform(target, actions) {
  const form = useFormContext();
  const [platformSwitch, setPlatformSwitch] = useState(null);
  const [platform, action] = useWatch({ name: ['platform', 'action'] });

  const isMismatched = target !== undefined && platform !== target.platform;
  if (isMismatched && platform && (platformSwitch?.url !== target.url || platformSwitch.from !== platform)) {
    setPlatformSwitch({ url: target.url, from: platform });
  }
  const setField = useEffectEvent((name, value) => {
    form.setValue(name, value);
    form.clearErrors(name);
  });
  useEffect(() => {
    if (isMismatched) setField('platform', target.platform);
    else if (action && !actions.includes(action)) setField('action', '');
  }, [isMismatched, target, action, actions]);

  return platformSwitch?.url === target?.url ? platformSwitch : null;
}

/** The link, which the server cleans as it is typed, and the platform and action that depend on it. */
export function TargetFields() {
  const form = useFormContext();
  const { platforms } = useReferenceData().campaigns;
  const [text, platform, action] = useWatch({ name: ['targetUrl', 'platform', 'action'] });
  const { errors } = useFormState({ name: 'targetUrl' });
  const targetQuery = useQuery(buildTargetQueryOptions(useDebouncedValue(text)));
  const target = targetQuery.data;
  const actions = platforms.find((item) => item.platform === platform)?.actions ?? [];
  const platformSwitch = useTargetPlatform(target, actions);
  const targetErrorMessage = TARGET_ERROR_MESSAGES[targetQuery.error?.code];

  async function pasteLink() {
    const clipboardText = await Clipboard.getStringAsync();
    if (clipboardText.trim()) form.setValue('targetUrl', clipboardText, { shouldValidate: true });
    else showToast({ message: 'Nothing to paste. Copy the link to your page or post first.', isError: true });
  }

  return (
    <>
      <TextField
        name="targetUrl"
        label="Link to your page or post"
        placeholder="A link or share text"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={<Button label="Paste" variant="link" style={{ marginRight: 14 }} onPress={pasteLink} />}
      />
      {targetErrorMessage && !errors.targetUrl && <Banner tint="amber" message={targetErrorMessage} />}
      {target && <TargetCard target={target} />}
      {platformSwitch && (
        <Banner
          role="alert"
          icon={ArrowLeftRight}
          message={`That link is on ${PLATFORMS[target.platform].name}, so we switched from ${PLATFORMS[platformSwitch.from].name}.`}
        />
      )}
      <ChipField
        name="platform"
        label="Platform"
        options={platforms.map(({ platform: value }) => {
          const { name, Logo, BrandLogo } = PLATFORMS[value];
          return { value, label: name, icon: value === platform ? Logo : BrandLogo };
        })}
      />
      {actions.length > 0 && (
        <ChipField
          name="action"
          label="What should people do?"
          hint={
            isWhatsAppGroupTask({ platform, action }) ? 'People who join will see each member’s phone number.' : null
          }
          options={actions.map((value) => ({ value, label: getActionTerms({ platform, action: value }).verb }))}
        />
      )}
    </>
  );
}
