import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { useReferenceData } from '../../../api';
import { Banner, Row, Section, Stack, Text } from '../../../components/ui';
import { createStyles, radii } from '../../../theme';
import { isOpinionTask, isWhatsAppGroupTask } from '../platforms';
import { listTaskSteps } from '../steps';

export function TaskSteps({ task }) {
  const styles = useStyles();
  const steps = listTaskSteps(task, useReferenceData().campaigns);
  return (
    <Section title="How to do it">
      <Stack gap="md">
        {steps.map(({ title, detail }, index) => (
          <Row key={title} gap="md" align="flex-start">
            <View style={styles.number}>
              <Text variant="small" weight="bold" tint="green" maxFontSizeMultiplier={1.2}>
                {index + 1}
              </Text>
            </View>
            <Stack fill>
              <Text weight="semibold">{title}</Text>
              <Text variant="small" color="muted">
                {detail}
              </Text>
            </Stack>
          </Row>
        ))}
        {isOpinionTask(task) && (
          <Banner
            icon={MessageSquareQuote}
            title="Be honest"
            message="Say that you were paid, use your own words, and review only what you have used. You can’t be refused payment for your opinion."
          />
        )}
        {isWhatsAppGroupTask(task) && (
          <Banner tint="amber" icon={TriangleAlert} message="Everyone in the group will see your phone number." />
        )}
      </Stack>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tints.green.background,
  },
}));
